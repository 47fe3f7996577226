import { countCharacters } from "@goodturn/rules/fields";
import { MESSAGE_LENGTH } from "@goodturn/rules/messages";
import { useState } from "react";
import { View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useAccount } from "../../context/StoresContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useChatPhoto } from "../../hooks/useChatPhoto";
import { useDraft } from "../../hooks/useDraft";
import { useIsCramped } from "../../hooks/useIsCramped";
import { chatDraftName } from "../../utils/chatWording";
import { formatCount } from "../../utils/format";
import { IconButton, Notice, Text } from "../kit";
import { PhotoSourceSheet } from "../photos/PhotoSourceSheet";
import { PhotoTile } from "../photos/PhotoTile";
import { GrowingInput } from "./GrowingInput";

const NOT_STORED = "Your phone couldn't store that message. Free some space, then send it again.";

export function Composer({ conversationId, onSend }) {
    const { haptics } = useServices();
    const { outbox, drafts } = useAccount();
    const draftName = chatDraftName(conversationId);
    const { draft = "", saveDraft, clearDraft } = useDraft(draftName);
    const attached = useChatPhoto(conversationId);
    const [problem, setProblem] = useState(null);
    const excess = countCharacters(draft) - MESSAGE_LENGTH.max;
    const isCramped = useIsCramped();
    useAnnouncement(excess > 0 && "This message is too long to send.");

    // Read from the store, where a second tap in the same frame finds nothing left to send.
    const typedText = () => drafts.getState()[draftName]?.trim() ?? "";

    function queueText() {
        const body = typedText();
        if (!body) return null;
        const storing = outbox.add({ conversationId, kind: "text", body });
        clearDraft();
        return storing.catch((error) => {
            saveDraft(`${body} ${typedText()}`.trim());
            return Promise.reject(error);
        });
    }

    function handleSend() {
        setProblem(null);
        haptics.tap();
        Promise.all([attached.queue(), queueText()]).then(onSend, () => setProblem(NOT_STORED));
    }

    return (
        <>
            <Notice tone="red" message={problem} />
            {excess > 0 && (
                <Text variant="small" tone="red" role="alert">
                    {`Too long by ${formatCount(excess, "character")}.`}
                </Text>
            )}
            {attached.photo ? (
                <View className="-mt-2 self-start">
                    <PhotoTile photo={attached.photo} name="photo" onRemove={attached.remove} />
                </View>
            ) : null}
            <PhotoSourceSheet title="Send a photo" picker={attached.picker} />
            <View className="flex-row items-end gap-2">
                <IconButton
                    icon="camera-outline"
                    label="Add a photo"
                    size={48}
                    onPress={attached.picker.open}
                />
                <GrowingInput
                    label="Message"
                    placeholder={isCramped ? "Write…" : "Write a message"}
                    value={draft}
                    onChangeText={saveDraft}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    variant="filled"
                    size={48}
                    isDisabled={!(draft.trim() || attached.photo) || excess > 0}
                    onPress={handleSend}
                />
            </View>
        </>
    );
}
