import { canHaveMatches, MATCHES_PREVIEWED } from "@goodturn/rules/matches";
import { whyNotManage } from "@goodturn/rules/postLife";
import { badCursor } from "../../db/paging.js";
import { POSTS_BY_ID } from "../../db/queries/matches.js";
import { refuseIf } from "../../errors.js";
import { presentMatch } from "../../presenters/matches.js";
import { presentPost } from "../../presenters/posts.js";
import { findOwnListedPosts } from "../posts/listed.js";
import { findVisiblePost } from "../posts/read.js";
import { findProposals, isRingOf } from "../rings/read.js";
import { findMatches, isMatchNamed, postIdsOf } from "./find.js";

// Each swap is a search of its own, and five with their matches fill several screens.
const SWAPS_A_PAGE = 5;

async function postsById({ db }, ids) {
    const [{ items }] = await db.run(POSTS_BY_ID, { ids, limit: ids.length });
    return new Map(JSON.parse(`[${items}]`).map((post) => [post.id, post]));
}

/** Adds the posts in full, and any response or ring that the author has already started. */
async function presentMatches(context, { post, own, matches }) {
    if (matches.length === 0) return [];
    const ids = [...new Set(matches.flatMap(postIdsOf))];
    const [posts, responses, proposals] = await Promise.all([
        postsById(context, ids),
        context.db.Response.findAll({
            where: { postId: ids, responderId: post.authorId, state: "pending" },
            attributes: ["id", "postId"],
        }),
        findProposals(context, post.id),
    ]);

    return matches.map((match) => {
        const { kind, supplier, receiver } = match;
        return presentMatch({
            kind,
            own: { ...own, post },
            supplier: { ...supplier, post: posts.get(supplier.id) },
            receiver: { ...receiver, post: posts.get(receiver.id) },
            response: responses.find(({ postId }) => kind !== "ring" && postId === supplier.id),
            ring: proposals.find((ring) => isRingOf(ring, [post.id, receiver.id, supplier.id])),
        });
    });
}

async function matchesOf(context, member, post) {
    if (!canHaveMatches(member, post, context.clock.now())) return { post, matches: [] };
    return { post, ...(await findMatches(context, { post, author: member })) };
}

async function matchesOfOwnPost(context, member, postId) {
    const post = await findVisiblePost(context, member, postId);
    refuseIf(whyNotManage(member, post));
    return matchesOf(context, member, post);
}

/** Matches are ranked afresh for each request, so a cursor is simply how many to pass over. */
export async function listPostMatches(context, member, postId, { cursor, limit }) {
    if (cursor && !/^[1-9]\d{0,5}$/.test(cursor)) throw badCursor();
    const { matches, ...swap } = await matchesOfOwnPost(context, member, postId);
    const start = Number(cursor ?? 0);
    const end = start + limit;
    return {
        items: await presentMatches(context, { ...swap, matches: matches.slice(start, end) }),
        nextCursor: end < matches.length ? String(end) : null,
        total: matches.length,
    };
}

/** The member's open swaps, newest first, each with its best few matches. */
export async function gatherMatches(context, member, { cursor, limit }) {
    const now = context.clock.now();
    const page = { cursor, limit: Math.min(limit, SWAPS_A_PAGE) };
    const { items: posts, nextCursor } = await findOwnListedPosts(context, member, page, { type: "swap" });
    const items = posts.map(async (post) => {
        const { matches, ...swap } = await matchesOf(context, member, post);
        return {
            id: post.id,
            post: presentPost(post, member, now),
            total: matches.length,
            matches: await presentMatches(context, { ...swap, matches: matches.slice(0, MATCHES_PREVIEWED) }),
        };
    });
    return { items: await Promise.all(items), nextCursor };
}

/** Dismissing what is no longer a match changes nothing, so a repeat is safe. */
export async function dismissMatch(context, member, postId, named) {
    const { matches } = await matchesOfOwnPost(context, member, postId);
    const dismissals = matches
        .filter((match) => isMatchNamed(match, named))
        .map(({ kind, supplier, receiver }) => ({
            postId,
            kind,
            supplierPostId: supplier.id,
            receiverPostId: receiver.id,
        }));
    await context.db.Dismissal.bulkCreate(dismissals, { ignoreDuplicates: true });
}
