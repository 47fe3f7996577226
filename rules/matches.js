import * as z from "zod";
import { choice, id } from "./fields.js";
import { isListed } from "./postLife.js";
import { rateLimit } from "./rateLimits.js";
import { whyNotContribute } from "./refusals.js";
import { DAY } from "./time.js";

/** Best first. */
export const MATCH_KINDS = ["two-way", "ring", "one-way"];

export const MATCHES_PREVIEWED = 3;

// For each recipient. In a city, a common trade gains matches all day.
export const MATCH_NOTICES_A_DAY = rateLimit("match-notices", 5, DAY);

export const canHaveMatches = (member, post, now) =>
    post.type === "swap" && post.authorId === member.id && isListed(post, now) && !whyNotContribute(member);

const POST_IDS_MESSAGE = "Give the ids of the match's posts, in its order.";

/** A match, named by its kind and the ids of its `posts`. */
export const matchSchema = z
    .object({
        kind: choice(MATCH_KINDS, "Choose two-way, ring or one-way."),
        postIds: z.array(id, POST_IDS_MESSAGE),
    })
    .refine(({ kind, postIds }) => postIds.length === (kind === "ring" ? 2 : 1), {
        path: ["postIds"],
        error: POST_IDS_MESSAGE,
    });
