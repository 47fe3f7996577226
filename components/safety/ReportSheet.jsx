import { NOTE_LENGTH, REASON_LABELS, reportSchema } from "@goodturn/rules/reports";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useBlockWrite } from "../../hooks/useBlocking";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useWhyNotNow } from "../../hooks/useWhyNotWrite";
import { showToast } from "../../utils/toast";
import { ChoicePills, FormField, FormTextField, Sheet, SubmitButton, SwitchRow, Text } from "../kit";
import { MessagePicker } from "./MessagePicker";

const REASONS = Object.entries(REASON_LABELS).map(([value, label]) => ({ value, label }));

/** Reports a target. With `otherMember` it offers to block them too, and to attach any of a chat's `messages`. */
export function ReportSheet({ targetType, targetId, otherMember, messages = [], isOpen, onClose }) {
    const disabledReason = useWhyNotNow("send this");
    const writeBlock = useBlockWrite();
    const [isBlockingToo, setIsBlockingToo] = useState(false);

    const form = useDraftForm({
        name: `report/${targetId}`,
        startValues: { targetType, targetId, reason: null, note: "", messageIds: [] },
        incidental: ["reason"],
        resolver: zodResolver(reportSchema),
        // A repeated report returns the first, so Retry is safe when only the block has failed.
        async write(send, report) {
            await send("POST", "/reports", report);
            if (isBlockingToo) await writeBlock(send, otherMember.id);
        },
        onDone() {
            form.discard();
            onClose();
            showToast({
                title: isBlockingToo ? "Reported and blocked" : "Report sent",
                message: "Thank you. A moderator will look at it.",
            });
        },
    });

    return (
        <Sheet title={`Report this ${targetType}`} isOpen={isOpen} onClose={onClose}>
            <Text variant="small" tone="muted">
                Only moderators see who sent a report. If anyone is in danger, call the emergency services
                first.
            </Text>
            {messages.length > 0 && (
                <FormField
                    as={MessagePicker}
                    control={form.control}
                    name="messageIds"
                    label="Attach messages"
                    hint="Moderators see only the messages that you tick."
                    messages={messages}
                    otherMember={otherMember}
                />
            )}
            <FormField
                as={ChoicePills}
                control={form.control}
                name="reason"
                label="What's wrong?"
                options={REASONS}
            />
            <FormTextField
                control={form.control}
                name="note"
                label="Note (optional)"
                placeholder="What should the moderator know?"
                max={NOTE_LENGTH.max}
                multiline
            />
            {otherMember && (
                <SwitchRow
                    icon="ban"
                    tone="grey"
                    label="Block them too"
                    value={isBlockingToo}
                    onChange={setIsBlockingToo}
                />
            )}
            <SubmitButton
                action={form}
                label="Send report"
                disabledReason={disabledReason}
                onPress={form.submit}
            />
        </Sheet>
    );
}
