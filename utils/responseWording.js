import { confirmationFlagOf, END_REASON_LABELS, standingAt } from "@goodturn/rules/responses";

export const otherPartyOf = ({ member, post, response }) =>
    (member.id === response.responderId ? post.author : response.responder).displayName;

/** What a response's state does not say: why it ended, or whose confirmation is missing. */
export function describeProgress(scene) {
    const { member, post, response, now } = scene;
    const { state, endReason } = standingAt(response, post, now);
    if (endReason) return END_REASON_LABELS[endReason];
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
