import * as z from "zod";
import { choice, id } from "./fields.js";
import { rateLimit } from "./rateLimits.js";
import { whyNotContribute, wrongState } from "./refusals.js";
import { DAY, hasPassed } from "./time.js";

export const RING_SIZE = 3;
export const PROPOSAL_LIFETIME = 7 * DAY;

export const RINGS_A_DAY = rateLimit("rings", 10, DAY, "You can propose 10 rings a day.");

/** The other two posts in the order of a match: first the one that supplies the proposer. */
export const ringProposalSchema = z.object({
    postIds: z.tuple([id, id], "Give the ids of the other two posts."),
});

export const ringAnswerSchema = z.object({
    action: choice(["agree", "decline"], "Choose agree or decline."),
});

/** Each seat gives to the one after it, and the last to the first. */
export const seatAfter = (seats, place) => seats[(place + 1) % RING_SIZE];

export const ringStateAt = ({ state, expiresAt }, now) =>
    state === "proposed" && hasPassed(expiresAt, now) ? "lapsed" : state;

export const hasFallenThrough = (legState) => ["declined", "withdrawn"].includes(legState);

const CLOSED_SENTENCES = { declined: "This ring was declined.", lapsed: "This ring has lapsed." };

export function whyNotAnswer(action, { member, ring, now }) {
    const state = ringStateAt(ring, now);
    if (state !== "proposed") return wrongState(CLOSED_SENTENCES[state] ?? "This ring is already agreed.");
    return action === "agree" ? whyNotContribute(member) : null;
}

/** In an ordinary swap both parties give. In a leg of a ring only the responder does. */
export const ringLegOf = ({ ringId, responderId, postAuthorId, offerText }) =>
    ringId ? { ringId, giverId: responderId, receiverId: postAuthorId, text: offerText } : null;
