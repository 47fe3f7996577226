import { previewOf } from "@goodturn/rules/messages";
import { REASON_LABELS } from "@goodturn/rules/reports";
import { View } from "react-native";
import { formatAge, formatDayAndClock } from "../../utils/format";
import { keepLeftToRight } from "../../utils/textDirection";
import { Byline, Icon, Text } from "../kit";
import { Thumbnails } from "../photos/Thumbnails";

function AttachedMessage({ message, sender, now }) {
    return (
        <View className="mt-1 self-start rounded-2xl rounded-tl-none border border-line bg-panel px-3 py-2">
            <Text variant="caption" tone="muted">
                {`${keepLeftToRight(sender.displayName)} · ${formatDayAndClock(message.sentAt, now)}`}
            </Text>
            <Text variant="small" selectable>
                {previewOf(message)}
            </Text>
            {message.kind === "photo" && <Thumbnails photos={[message.body]} />}
        </View>
    );
}

/** One report: who made it and why, with the messages that they attached. */
export function Complaint({ report, subject, now }) {
    const { reporter, reason, note, messages, createdAt } = report;
    return (
        <View className="flex-row gap-2.5">
            <Icon name={reporter ? "flag" : "funnel"} size={18} tone="amber" />
            <View className="flex-1 gap-0.5">
                <Text variant="smallStrong">{REASON_LABELS[reason]}</Text>
                <Byline parts={[reporter?.businessName ?? "Word filter", formatAge(createdAt, now)]} />
                {note ? (
                    <Text variant="small" selectable>
                        {note}
                    </Text>
                ) : null}
                {messages.map((message) => (
                    <AttachedMessage
                        key={message.id}
                        message={message}
                        sender={message.senderId === subject.id ? subject : reporter}
                        now={now}
                    />
                ))}
            </View>
        </View>
    );
}
