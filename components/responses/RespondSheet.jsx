import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { responseSchemaFor } from "@goodturn/rules/responses";
import { zodResolver } from "@hookform/resolvers/zod";
import { useServices } from "../../context/ServicesContext";
import { useDraftForm } from "../../hooks/useDraftForm";
import { POST_KINDS } from "../../utils/postKinds";
import { showToast } from "../../utils/toast";
import { FormTextField, Notice, Sheet } from "../kit";
import { SubmitDraft } from "../posts/form/SubmitDraft";

const PROMPTS = {
    swap: { label: "Your offer", placeholder: "The service you would give in return" },
    share: { label: "Note (optional)", placeholder: "When could you collect it?" },
    help: { label: "Note (optional)", placeholder: "When are you free, and what can you bring?" },
};

/** Makes a response to `post`, and gives `onSent` its id. */
export function RespondSheet({ post, suggestedOffer = "", disabledReason, isOpen, onClose, onSent }) {
    const { haptics } = useServices();

    async function respond(send, fields, { key }) {
        try {
            return (await send("POST", `/posts/${post.id}/responses`, fields, { idempotencyKey: key })).id;
        } catch (error) {
            if (!error.recordId) throw error;
            showToast({ title: "Your first version had already gone through" });
            return error.recordId;
        }
    }

    const form = useDraftForm({
        name: `response/${post.id}`,
        startValues: { offerText: suggestedOffer },
        resolver: zodResolver(responseSchemaFor(post)),
        write: respond,
        onDone(responseId) {
            haptics.tap();
            onSent(responseId);
        },
    });

    const { respondLabel } = POST_KINDS[post.type];
    const { displayName } = post.author;
    return (
        <Sheet title={respondLabel} isOpen={isOpen} onClose={onClose}>
            <Notice icon="swap-horizontal" title={`${displayName} wants`} message={post.wantText} />
            <FormTextField
                control={form.control}
                name="offerText"
                max={POST_LENGTHS.offerText.max}
                hint={`This starts a chat with ${displayName}.`}
                multiline
                {...PROMPTS[post.type]}
            />
            <SubmitDraft form={form} label={respondLabel} disabledReason={disabledReason} />
        </Sheet>
    );
}
