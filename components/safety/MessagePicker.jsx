import { previewOf } from "@goodturn/rules/messages";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { formatDayAndClock } from "../../utils/format";
import { keepLeftToRight } from "../../utils/textDirection";
import { Button, Field, Icon, Photo, Text } from "../kit";

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_PRESS = 20;

function MessageChoice({ message, senderName, isChosen, onPress }) {
    return (
        <Pressable
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${senderName}: ${previewOf(message)}`}
            onPress={onPress}
            className={`min-h-11 flex-row items-center gap-3 rounded-2xl border-2 px-3 py-2 active:opacity-70 ${isChosen ? "border-accent" : "border-line"} bg-panel`}
        >
            <Icon
                name={isChosen ? "checkbox" : "square-outline"}
                size={24}
                tone={isChosen ? "accent" : "muted"}
            />
            <View className="flex-1">
                <Text variant="caption" tone="muted">
                    {`${keepLeftToRight(senderName)} · ${formatDayAndClock(message.sentAt)}`}
                </Text>
                <Text variant="small" numberOfLines={3}>
                    {previewOf(message)}
                </Text>
            </View>
            {message.kind === "photo" && (
                <View className="h-12 w-12 overflow-hidden rounded-lg bg-track">
                    <Photo photo={message.body} />
                </View>
            )}
        </Pressable>
    );
}

/** Chooses among a chat's `messages` with `otherMember`. The value is a list of their ids. */
export function MessagePicker({ messages, otherMember, value, onChange, ...field }) {
    const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
    // One that a restored draft has chosen always shows, so that nothing is attached unseen.
    const shown = messages.filter(
        ({ id }, index) => value.includes(id) || index >= messages.length - shownCount,
    );
    const toggle = (id) =>
        onChange(value.includes(id) ? value.filter((each) => each !== id) : [...value, id]);

    return (
        <Field {...field}>
            {shown.length < messages.length && (
                <Button
                    variant="quiet"
                    isCompact
                    label="Show earlier messages"
                    onPress={() => setShownCount(shownCount + SHOWN_PER_PRESS)}
                />
            )}
            {shown.map((message) => (
                <MessageChoice
                    key={message.id}
                    message={message}
                    senderName={message.senderId === otherMember.id ? otherMember.displayName : "You"}
                    isChosen={value.includes(message.id)}
                    onPress={() => toggle(message.id)}
                />
            ))}
        </Field>
    );
}
