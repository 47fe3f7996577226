import { remainderSchema } from "@goodturn/rules/exchanges";
import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { zodResolver } from "@hookform/resolvers/zod";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { formatCount } from "../../utils/format";
import { showToast } from "../../utils/toast";
import { FormTextField, Sheet, SubmitButton, Text } from "../kit";

/** Posts what the accepted member did not take. */
export function RemainderSheet({ scene: { post }, onClose }) {
    const disabledReason = useWhyNotWrite("post");
    const form = useDraftForm({
        name: `remainder/${post.id}`,
        startValues: { quantity: "" },
        resolver: zodResolver(remainderSchema),
        write: (send, fields, { key }) =>
            send("POST", `/posts/${post.id}/remainder`, fields, { idempotencyKey: key }),
        onDone() {
            onClose();
            showToast({ title: "The rest is posted" });
        },
    });
    const waiting =
        post.pendingCount > 0
            ? ` We'll tell the ${formatCount(post.pendingCount, "neighbour")} still waiting.`
            : "";

    return (
        <Sheet title="Some left?" isOpen onClose={onClose}>
            <Text
                variant="small"
                tone="muted"
            >{`The rest goes back in the feed, with the same details.${waiting}`}</Text>
            <FormTextField
                control={form.control}
                name="quantity"
                label="What is left"
                placeholder="How many, or how much"
                hint={`You started with: ${post.quantity}`}
                max={POST_LENGTHS.quantity.max}
            />
            <SubmitButton
                action={form}
                label="Post the rest"
                disabledReason={disabledReason}
                onPress={form.submit}
            />
        </Sheet>
    );
}
