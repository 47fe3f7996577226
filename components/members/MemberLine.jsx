import { View } from "react-native";
import { Avatar, Byline, Text } from "../kit";

/** A business's avatar and name over a few short `details`. `children` end the row. */
export function MemberLine({ member, details, avatarSize, numberOfLines, children }) {
    return (
        <View className="flex-row items-center gap-3">
            <Avatar name={member.businessName} size={avatarSize} />
            <View className="flex-1">
                <Text variant="strong" numberOfLines={numberOfLines}>
                    {member.businessName}
                </Text>
                <Byline parts={details} />
            </View>
            {children}
        </View>
    );
}
