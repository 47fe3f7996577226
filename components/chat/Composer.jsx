import { countCharacters } from "@goodturn/rules/fields";
import { MESSAGE_LENGTH } from "@goodturn/rules/messages";
import { useState } from "react";
import { View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useAccount } from "../../context/StoresContext";
import { useDraft } from "../../hooks/useDraft";
import { chatDraftName } from "../../utils/chatWording";
import { formatCount } from "../../utils/format";
import { IconButton, Notice, Text } from "../kit";
import { GrowingInput } from "./GrowingInput";

const NOT_STORED = "Your phone couldn't store that message. Free some space, then send it again.";

export function Composer({ conversationId, onSend }) {
    const { haptics } = useServices();
    const { outbox, drafts } = useAccount();
    const draftName = chatDraftName(conversationId);
    const { draft = "", saveDraft, clearDraft } = useDraft(draftName);
    const [problem, setProblem] = useState(null);
    const excess = countCharacters(draft) - MESSAGE_LENGTH.max;

    // Read from the store, where a second tap in the same frame finds nothing left to send.
    const typedText = () => drafts.getState()[draftName]?.trim() ?? "";

    function handleSend() {
        const body = typedText();
        if (!body) return;
        const storing = outbox.add({ conversationId, kind: "text", body });
        clearDraft();
        setProblem(null);
        haptics.tap();
        storing.then(onSend, () => {
            saveDraft(`${body} ${typedText()}`.trim());
            setProblem(NOT_STORED);
        });
    }

    return (
        <>
            <Notice tone="red" message={problem} />
            {excess > 0 && (
                <Text variant="small" tone="red" role="alert">
                    {`Too long by ${formatCount(excess, "character")}.`}
                </Text>
            )}
            <View className="flex-row items-end gap-2">
                <GrowingInput
                    label="Message"
                    placeholder="Write a message"
                    value={draft}
                    onChangeText={saveDraft}
                />
                <IconButton
                    icon="arrow-up"
                    label="Send"
                    variant="filled"
                    size={48}
                    isDisabled={!draft.trim() || excess > 0}
                    onPress={handleSend}
                />
            </View>
        </>
    );
}
