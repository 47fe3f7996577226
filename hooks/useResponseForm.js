import { LIVE_STATES, responseSchemaFor } from "@goodturn/rules/responses";
import { zodResolver } from "@hookform/resolvers/zod";
import { useServices } from "../context/ServicesContext";
import { useAccount } from "../context/StoresContext";
import { chatDraftName } from "../utils/chatWording";
import { showToast } from "../utils/toast";
import { useDraftForm } from "./useDraftForm";

/** The form that responds to a post once, however many replies are lost. `onSent` gets the response. */
export function useResponseForm(post, { suggestedOffer = "", onSent }) {
    const { haptics } = useServices();
    const { drafts } = useAccount();

    async function respond(send, fields, { key, renewKey }) {
        const create = (idempotencyKey) =>
            send("POST", `/posts/${post.id}/responses`, fields, { idempotencyKey });
        const response = await create(key).catch((error) =>
            error.recordId ? send("GET", `/responses/${error.recordId}`) : Promise.reject(error),
        );
        // The draft outlived the response that it made.
        if (!LIVE_STATES.includes(response.state)) return create(renewKey());

        if (fields.offerText && fields.offerText !== response.offerText) {
            const name = chatDraftName(response.id);
            drafts.save(name, [drafts.getState()[name], fields.offerText].filter(Boolean).join("\n"));
            showToast({
                title: "Your first try went through",
                message: "Your new wording is ready to send.",
            });
        }
        return response;
    }

    return useDraftForm({
        name: `response/${post.id}`,
        startValues: { offerText: suggestedOffer },
        resolver: zodResolver(responseSchemaFor(post)),
        write: respond,
        onDone(response) {
            haptics.tap();
            onSent(response);
        },
    });
}
