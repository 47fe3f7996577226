import { whyNoPlace } from "@goodturn/rules/postLife";
import { confirmationFlagOf, standingAt } from "@goodturn/rules/responses";
import { keepLeftToRight } from "./textDirection";

export const otherPartyOf = ({ member, post, response }) =>
    keepLeftToRight((member.id === response.responderId ? post.author : response.responder).displayName);

const ENDINGS = {
    declined: ({ author }) => `${author} declined this response.`,
    withdrawn: ({ responder }) => `${responder} withdrew this response.`,
    post_closed: () => "The post closed while this was still waiting.",
    post_expired: () => "The post expired while this was still waiting.",
    post_deleted: ({ author }) => `${author} deleted the post.`,
    post_reopened: ({ author }) => `${author} reopened the post, which ended this exchange.`,
    no_show: ({ author }) => `${author} ended this after the agreed time had passed.`,
    member_unavailable: () => "This ended when one of you was no longer available.",
};

function describeEnding(endReason, scene) {
    const nameOf = (id) => (id === scene.member.id ? "You" : otherPartyOf(scene));
    return ENDINGS[endReason]({
        author: nameOf(scene.post.authorId),
        responder: nameOf(scene.response.responderId),
    });
}

/** What a response's state does not say: why it ended or waits, or whose confirmation is missing. */
export function describeProgress(scene) {
    const { member, post, response, now } = scene;
    const { state, endReason } = standingAt(response, post, now);
    if (endReason) return describeEnding(endReason, scene);
    if (state === "pending" && member.id === response.responderId && whyNoPlace(post))
        return `${otherPartyOf(scene)} has accepted someone else, but can still choose you if that falls through.`;
    if (state !== "accepted" || !(response.authorConfirmed || response.responderConfirmed)) return null;
    return response[confirmationFlagOf(member, response)]
        ? `You marked this completed. Waiting for ${otherPartyOf(scene)} to confirm.`
        : `${otherPartyOf(scene)} marked this completed. Do the same if you agree.`;
}

/** Declining and withdrawing are final, so each is asked about first. */
export const LEAVING_QUESTIONS = {
    decline: (scene) => ({
        title: "Decline this response?",
        message:
            scene.response.state === "accepted"
                ? `This releases ${otherPartyOf(scene)} and frees their place. You can still chat.`
                : `${otherPartyOf(scene)} will see that you declined. You can still chat.`,
        confirmLabel: "Decline response",
    }),
    withdraw: (scene) => ({
        title: "Withdraw your response?",
        message: `${otherPartyOf(scene)} will see that you withdrew. You can still chat.`,
        confirmLabel: "Withdraw response",
    }),
};

/** Either party to a ring's leg is asked this instead, since a third member depends on it. */
export const LEAVING_RING_QUESTION = {
    title: "Call off this part of the ring?",
    message: "Both other members will be told. The other two parts stay as they are, and you can still chat.",
    confirmLabel: "Call it off",
};
