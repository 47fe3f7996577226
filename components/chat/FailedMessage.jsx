import { previewOf } from "@goodturn/rules/messages";
import { Pressable, View } from "react-native";
import { useDialog } from "../../context/DialogContext";
import { useAccount } from "../../context/StoresContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { IconButton, Text } from "../kit";
import { MessageBubble } from "./MessageBubble";

const DISCARD_QUESTION = {
    title: "Discard this message?",
    message: "It will be removed from your phone.",
    confirmLabel: "Discard",
    isDanger: true,
    icon: "trash",
};

export function FailedMessage({ message }) {
    const { outbox } = useAccount();
    const { confirm } = useDialog();
    useAnnouncement("A message could not be sent.");

    async function handleDiscard() {
        if (await confirm(DISCARD_QUESTION)) outbox.remove(message.id);
    }

    return (
        <View className="flex-row items-start justify-end gap-1">
            <IconButton
                icon="trash-outline"
                label="Discard message"
                variant="plain"
                onPress={handleDiscard}
            />
            <Pressable
                role="button"
                aria-label={`Failed: ${previewOf(message)}. Tap to resend`}
                accessibilityHint={message.reason}
                onPress={() => outbox.resend(message.id)}
                className="shrink items-end gap-1 active:opacity-70"
            >
                <View className="max-w-full">
                    <MessageBubble message={message} isMine />
                </View>
                {message.reason ? (
                    <Text variant="small" tone="muted" className="text-right">
                        {message.reason}
                    </Text>
                ) : null}
                <Text variant="smallStrong" tone="red">
                    Tap to resend
                </Text>
            </Pressable>
        </View>
    );
}
