import { View } from "react-native";
import { formatClock } from "../../utils/format";
import { Icon, Text } from "../kit";
import { MessagePhoto } from "../photos/MessagePhoto";

const LOOKS = {
    theirs: { box: "rounded-tl-none border-line bg-panel", tone: "ink", markTone: "muted" },
    mine: { box: "rounded-tr-none border-blue-fill bg-blue-fill", tone: "white", markTone: "white" },
    failed: { box: "rounded-tr-none border-red-edge bg-red-tint", tone: "ink", markTone: "red" },
};

const DELIVERY_MARKS = {
    sending: { label: "Sending", icon: "time-outline" },
    sent: { label: "Sent", icon: "checkmark" },
    failed: { label: "Failed", icon: "alert-circle" },
};

export function MessageBubble({ message, isMine }) {
    const ownLook = message.status === "failed" ? LOOKS.failed : LOOKS.mine;
    const { box, tone, markTone } = isMine ? ownLook : LOOKS.theirs;
    const mark = isMine && DELIVERY_MARKS[message.status];

    return (
        <View className={`rounded-2xl border px-3.5 pb-1.5 pt-2 ${box}`}>
            {message.kind === "photo" ? (
                <MessagePhoto message={message} />
            ) : (
                // Selectable text would take the tap that resends.
                <Text tone={tone} selectable={message.status !== "failed"}>
                    {message.body}
                </Text>
            )}
            <View className="flex-row items-center gap-1 self-end">
                <Text variant="caption" tone={markTone}>
                    {formatClock(message.sentAt)}
                </Text>
                {mark && <Icon name={mark.icon} size={14} tone={markTone} />}
                {mark && (
                    <Text variant="caption" tone={markTone}>
                        {mark.label}
                    </Text>
                )}
            </View>
        </View>
    );
}
