import { View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Avatar, Byline, Text } from "../kit";

/** A business's avatar and name over a few short `details`. `children` end the row, or wrap below it. */
export function MemberLine({ member, details, avatarSize, numberOfLines, children }) {
    const isCramped = useIsCramped();
    return (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
            {!isCramped && <Avatar name={member.businessName} photoUrl={member.photoUrl} size={avatarSize} />}
            <View className={`shrink grow ${isCramped ? "basis-5/6" : "basis-[120px]"}`}>
                <Text variant="strong" numberOfLines={numberOfLines}>
                    {member.businessName}
                </Text>
                <Byline parts={details} />
            </View>
            {children}
        </View>
    );
}
