import { notAllowed, refusal, whyNotContribute, wrongState } from "./refusals.js";
import { DAY, hasPassed, later } from "./time.js";

export const POST_LIFETIME = 60 * DAY;
export const ACCEPT_LIMITS = { swap: 1, share: 1, help: 3 };

export function expiryOf({ bestBefore, neededBy, useBy, createdAt }) {
    const deadline = new Date(bestBefore ?? neededBy ?? later(createdAt, POST_LIFETIME));
    return useBy && hasPassed(useBy, deadline) ? new Date(useBy) : deadline;
}

/** Where a post is in its life: open, matched, closed or expired. This goes on while it is hidden. */
export const stageAt = (post, now) =>
    post.stage !== "closed" && hasPassed(post.expiresAt, now) ? "expired" : post.stage;

/** What members are shown: the stage, unless the post is hidden. */
export const stateAt = (post, now) => (post.isHidden ? "hidden" : stageAt(post, now));

export const isLive = (post, now) => ["open", "matched"].includes(stageAt(post, now));

export const isListed = (post, now) => stateAt(post, now) === "open";

const STATE_SENTENCES = {
    open: "This post is already open.",
    matched: "This post has been matched.",
    closed: "This post is closed.",
    expired: "This post has expired.",
    hidden: "This post is hidden.",
};

export const stateRefusal = (post, now) => wrongState(STATE_SENTENCES[stateAt(post, now)]);

export function whyNoPlace(post) {
    const limit = ACCEPT_LIMITS[post.type];
    if (post.acceptedCount < limit) return null;
    return refusal(
        "accept_limit",
        `You have already accepted ${limit === 1 ? "a response" : `${limit} responses`}.`,
    );
}

export const whyNotManage = (member, post) =>
    member.id === post.authorId ? null : notAllowed("Only the post's author can do that.");

export const whyNotEdit = (member, post, now) =>
    whyNotManage(member, post) ??
    whyNotContribute(member) ??
    (isListed(post, now) ? null : wrongState("A post can be edited only while it is open."));

export const whyNotClose = (member, post, now) =>
    whyNotManage(member, post) ?? (isLive(post, now) ? null : stateRefusal(post, now));

/** Reopening help looks for more helpers; reopening a swap or share starts over. */
export const keepsAcceptedOnReopen = (post) => post.type === "help";

export const whyNotReopen = (member, post, now) =>
    whyNotManage(member, post) ??
    whyNotContribute(member) ??
    (stageAt(post, now) === "matched" ? null : stateRefusal(post, now)) ??
    (keepsAcceptedOnReopen(post) ? whyNoPlace(post) : null);

export const whyConfirmDeletion = (post) =>
    post.acceptedCount > 0
        ? refusal("confirmation_required", "Deleting this post also withdraws the responses you accepted.")
        : null;
