import * as z from "zod";
import { choice, id } from "./fields.js";

/** Best first. */
export const MATCH_KINDS = ["two-way", "ring", "one-way"];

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

export const ringProposalSchema = z.object({ postIds: z.tuple([id, id], POST_IDS_MESSAGE) });
