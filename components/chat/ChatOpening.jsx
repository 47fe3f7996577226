import { View } from "react-native";
import { useMember } from "../../hooks/useMember";
import { describeOpening } from "../../utils/chatWording";
import { formatClock } from "../../utils/format";
import { POST_KINDS } from "../../utils/postKinds";
import { Icon, Text } from "../kit";
import { DayLine } from "./DayLine";

/** The response that began a chat, with its offer. */
export function ChatOpening({ response }) {
    const member = useMember();
    const { icon, tone } = POST_KINDS[response.post.type];
    return (
        <>
            <DayLine instant={response.createdAt} />
            <View accessible className={`gap-1 rounded-2xl border p-4 bg-${tone}-tint border-${tone}-edge`}>
                <View className="flex-row items-center gap-2">
                    <Icon name={icon} tone={tone} size={16} />
                    <Text variant="smallStrong" tone={tone} className="flex-1">
                        {describeOpening(response, member)}
                    </Text>
                    <Text variant="caption" tone={tone}>
                        {formatClock(response.createdAt)}
                    </Text>
                </View>
                {response.offerText ? <Text selectable>{response.offerText}</Text> : null}
            </View>
        </>
    );
}
