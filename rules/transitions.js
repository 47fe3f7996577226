import { keepsAcceptedOnReopen } from "./postLife.js";
import { confirmationFlagOf, LIVE_STATES, standingAt } from "./responses.js";

// The state table. Each function takes a deal, `{post, responses, now}`, and returns its outcome:
// the post's next `stage`, and `updates`, a list of `{response, changes}`.

function ending({ post, responses, now }, fromStates, state, endReason) {
    return responses
        .filter((response) => fromStates.includes(response.state))
        .map((response) => {
            // One that the deadline has declined is stored so, since a closed post no longer implies it.
            const standing = standingAt(response, post, now);
            return { response, changes: standing.state === response.state ? { state, endReason } : standing };
        });
}

export const unchanged = (deal) => ({ stage: deal.post.stage, updates: [] });

export const closing = (deal) => ({
    stage: "closed",
    updates: ending(deal, ["pending"], "declined", "post_closed"),
});

export const reopening = (deal) => ({
    stage: "open",
    updates: keepsAcceptedOnReopen(deal.post) ? [] : ending(deal, ["accepted"], "declined", "post_reopened"),
});

export const deleting = (deal) => ({
    stage: "closed",
    updates: [
        ...ending(deal, ["accepted"], "withdrawn", "post_deleted"),
        ...ending(deal, ["pending"], "declined", "post_deleted"),
    ],
});

/** One party leaves a response: the responder withdraws it, the author declines it. */
export function leaving(deal, response, member, endReason) {
    const state = member.id === response.responderId ? "withdrawn" : "declined";
    const freesPost = response.state === "accepted" && deal.post.stage === "matched";
    return {
        stage: freesPost ? "open" : deal.post.stage,
        updates: ending({ ...deal, responses: [response] }, LIVE_STATES, state, endReason ?? state),
    };
}

export const accepting = (deal, response) => ({
    stage: "matched",
    updates: [{ response, changes: { state: "accepted" } }],
});

function completing(deal, response, member) {
    const flag = confirmationFlagOf(member, response);
    if (response[flag]) return unchanged(deal);

    const isFirstToConfirm = !response.authorConfirmed && !response.responderConfirmed;
    if (isFirstToConfirm)
        return { stage: deal.post.stage, updates: [{ response, changes: { [flag]: true } }] };

    const { stage, updates } = closing(deal);
    return { stage, updates: [{ response, changes: { [flag]: true, state: "completed" } }, ...updates] };
}

const RESPONSE_TRANSITIONS = { accept: accepting, decline: leaving, withdraw: leaving, complete: completing };

export const acting = (action, deal, response, member) =>
    RESPONSE_TRANSITIONS[action](deal, response, member);
