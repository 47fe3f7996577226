import * as z from "zod";
import { choice, text } from "./fields.js";
import { POST_LENGTHS } from "./postFields.js";
import { isListed, stageAt, stateRefusal, whyNoPlace, whyNotManage } from "./postLife.js";
import { notAllowed, refusal, whyNotContribute, wrongState } from "./refusals.js";

const MAX_RESPONSES_PER_POST = 3;
export const LIVE_STATES = ["pending", "accepted"];

/** What ended a response that neither party turned down, by its `endReason`. A block is never named. */
export const END_REASON_LABELS = {
    post_closed: "Post closed",
    post_expired: "Post expired",
    post_deleted: "Post deleted",
    post_reopened: "Post reopened",
    no_show: "Handover missed",
    member_unavailable: "Ended",
};

/** Any response may carry a note. */
export const responseSchema = z.object({ offerText: text({ max: POST_LENGTHS.offerText.max }).nullish() });

const swapResponseSchema = z.object({ offerText: text(POST_LENGTHS.offerText) });

export const responseSchemaFor = (post) => (post.type === "swap" ? swapResponseSchema : responseSchema);

/** A response's state and reason as they read now: the post's deadline declines it with no write. */
export function standingAt({ state, endReason }, post, now) {
    const hasLapsed = state === "pending" && stageAt(post, now) === "expired";
    return hasLapsed ? { state: "declined", endReason: "post_expired" } : { state, endReason };
}

/** What members are shown: the state, or "ended" where "declined" or "withdrawn" would blame one of them. */
export function outcomeAt(response, post, now) {
    const { state, endReason } = standingAt(response, post, now);
    return endReason in END_REASON_LABELS ? "ended" : state;
}

/** `ownResponses` are all that this member has made to the post. */
export function whyNotRespond(member, post, ownResponses, now) {
    if (member.id === post.authorId) return refusal("own_post", "You can't respond to your own post.");
    if (ownResponses.some((response) => LIVE_STATES.includes(standingAt(response, post, now).state))) {
        return refusal("already_responded", "You have already responded to this post.");
    }
    if (!isListed(post, now)) return stateRefusal(post, now);
    if (ownResponses.length >= MAX_RESPONSES_PER_POST) {
        return refusal(
            "already_responded",
            `You can respond to a post ${MAX_RESPONSES_PER_POST} times at most.`,
        );
    }
    return whyNotContribute(member);
}

const OUTCOME_SENTENCES = {
    pending: "This response has not been accepted yet.",
    ended: "This response has ended.",
};

export function whyNotIn(states, { response, post, now }) {
    const outcome = outcomeAt(response, post, now);
    return states.includes(outcome)
        ? null
        : wrongState(OUTCOME_SENTENCES[outcome] ?? `This response is already ${outcome}.`);
}

const OBSTACLES = {
    accept: ({ member, post, response, now }) =>
        whyNotManage(member, post) ??
        whyNotContribute(member) ??
        whyNotIn(["pending"], { response, post, now }) ??
        (post.isHidden ? stateRefusal(post, now) : whyNoPlace(post)),
    decline: (scene) => whyNotManage(scene.member, scene.post) ?? whyNotIn(LIVE_STATES, scene),
    withdraw: (scene) =>
        scene.member.id === scene.response.responderId
            ? whyNotIn(LIVE_STATES, scene)
            : notAllowed("Only the member who responded can withdraw."),
    complete: (scene) => whyNotIn(["accepted", "completed"], scene),
};

export const responseChangeSchema = z.object({
    action: choice(Object.keys(OBSTACLES), "Choose accept, decline, withdraw or complete."),
});

/** Why one of the two parties may not take an action. The scene is `{member, post, response, now}`. */
export const whyNotAct = (action, scene) => OBSTACLES[action](scene);

export const confirmationFlagOf = (member, response) =>
    member.id === response.responderId ? "responderConfirmed" : "authorConfirmed";
