import { View } from "react-native";
import { Avatar, Byline, Text } from "../kit";

/** A business's avatar and name over a few short `details`. `children` end the row, or wrap below it. */
export function MemberLine({ member, details, avatarSize, numberOfLines, children }) {
    return (
        <View className="flex-row flex-wrap items-center gap-3">
            <Avatar name={member.businessName} photoUrl={member.photoUrl} size={avatarSize} />
            <View className="shrink grow basis-[120px]">
                <Text variant="strong" numberOfLines={numberOfLines}>
                    {member.businessName}
                </Text>
                <Byline parts={details} />
            </View>
            {children}
        </View>
    );
}
