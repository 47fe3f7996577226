import { remainderSchema, whyNotPostRemainder } from "@goodturn/rules/exchanges";
import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useDraftForm } from "../../hooks/useDraftForm";
import { useMember } from "../../hooks/useMember";
import { useNow } from "../../hooks/useNow";
import { useWhyNotWrite } from "../../hooks/useWhyNotWrite";
import { formatCount } from "../../utils/format";
import { showToast } from "../../utils/toast";
import { Button, FormTextField, Sheet, Text } from "../kit";
import { SubmitDraft } from "../posts/form/SubmitDraft";

function RemainderForm({ post, onClose }) {
    const disabledReason = useWhyNotWrite("post");
    const form = useDraftForm({
        name: `remainder/${post.id}`,
        startValues: { quantity: "" },
        resolver: zodResolver(remainderSchema),
        write: (send, fields, { key }) => send("POST", `/posts/${post.id}/remainder`, fields, { idempotencyKey: key }),
        onDone() {
            onClose();
            showToast({ title: "The rest is posted" });
        },
    });
    const waiting = post.pendingCount > 0 ? ` We'll tell the ${formatCount(post.pendingCount, "neighbour")} still waiting.` : "";

    return (
        <>
            <Text variant="small" tone="muted">{`The rest goes back in the feed, with the same details.${waiting}`}</Text>
            <FormTextField control={form.control} name="quantity" label="What is left" placeholder="How many, or how much" hint={`You started with: ${post.quantity}`} max={POST_LENGTHS.quantity.max} />
            <SubmitDraft form={form} label="Post the rest" disabledReason={disabledReason} />
        </>
    );
}

/** Offers the author of a matched share to post what the accepted member did not take. */
export function SomeLeft({ post }) {
    const isPossible = !whyNotPostRemainder(useMember(), post, useNow());
    const [isOpen, setIsOpen] = useState(false);
    const close = () => setIsOpen(false);
    return (
        <>
            {isPossible && <Button isCompact variant="secondary" label="Some left?" className="grow" onPress={() => setIsOpen(true)} />}
            <Sheet title="Some left?" isOpen={isOpen} onClose={close}>
                <RemainderForm post={post} onClose={close} />
            </Sheet>
        </>
    );
}
