import { DECISION_REASON_LENGTH, sanctionSchema, STANDARD_REASONS } from "@goodturn/rules/moderation";
import { zodResolver } from "@hookform/resolvers/zod";
import { useDraftForm } from "../../hooks/useDraftForm";
import { showToast } from "../../utils/toast";
import { FormTextField, Sheet, SubmitButton, Text } from "../kit";

const WORDING = {
    hide: ({ targetType }) => ({
        title: `Hide this ${targetType}?`,
        effect:
            targetType === "reference"
                ? "It leaves the business page and its score until a moderator unhides it."
                : "It stays hidden until a moderator unhides it.",
        submitLabel: "Hide",
        done: "Hidden",
    }),
    suspend: ({ subject }) => ({
        title: `Suspend ${subject.businessName}?`,
        effect: "Their posts leave the feed, and they can't post, respond or send messages until a moderator lifts it.",
        submitLabel: "Suspend",
        done: "Member suspended",
    }),
};

/**
 * Asks for the reason that the member will be given, which `write(send, {reason})` then sends.
 * `item` is `{id, subject, targetType?, reason?}`, as in the queue.
 */
export function SanctionSheet({ action, item, write, isOpen, onClose }) {
    const { title, effect, submitLabel, done } = WORDING[action](item);
    const form = useDraftForm({
        name: `${action}/${item.id}`,
        startValues: { reason: STANDARD_REASONS[item.reason ?? "other"] },
        resolver: zodResolver(sanctionSchema),
        write,
        onDone() {
            onClose();
            showToast({ title: done });
        },
    });

    return (
        <Sheet title={title} isOpen={isOpen} onClose={onClose}>
            <Text variant="small" tone="muted">
                {effect}
            </Text>
            <FormTextField
                control={form.control}
                name="reason"
                label="Reason"
                hint={`${item.subject.displayName} will see this, but not your name.`}
                max={DECISION_REASON_LENGTH.max}
                multiline
            />
            <SubmitButton action={form} label={submitLabel} onPress={form.submit} />
        </Sheet>
    );
}
