import { pick } from "@goodturn/rules/pick";
import { Op } from "sequelize";
import { whereNotBlocked } from "../../db/conditions.js";
import { updateRows } from "../../db/queries/updateRows.js";
import { notFound } from "../../errors.js";
import { keepEntries } from "../exchanges/entries.js";
import { noticeResponseUpdates } from "../notices/responseNotices.js";
import { findVisiblePost } from "../posts/read.js";
import { followLegs, lapseRingsOfPosts } from "../rings/follow.js";

// A deal is a post with its responses, held under the post's row lock. Every change of state passes
// through this file, so that no order of concurrent requests can break a limit.

/** Responses across a block are left out: the block has ended them, and their senders must hear nothing. */
async function withResponses({ db, clock }, posts, transaction) {
    const isTo = (post) => ({
        postId: post.id,
        ...whereNotBlocked(db, { id: post.authorId }, "responder_id"),
    });
    const responses = await db.Response.findAll({ where: { [Op.or]: posts.map(isTo) }, transaction });
    const now = clock.now();
    return posts.map((post) => ({
        post,
        responses: responses.filter(({ postId }) => postId === post.id),
        now,
    }));
}

const postLock = ({ db }, transaction) => ({
    lock: { level: transaction.LOCK.NO_KEY_UPDATE, of: db.Post },
    transaction,
});

/** Posts are locked in id order, so that two requests cannot wait for each other. */
export async function lockDeals(context, postIds, transaction) {
    const posts = await context.db.Post.findAll({
        where: { id: postIds },
        order: ["id"],
        ...postLock(context, transaction),
    });
    if (posts.length < postIds.length) throw notFound("post");
    return withResponses(context, posts, transaction);
}

export async function lockDeal(context, postId, transaction) {
    const [deal] = await lockDeals(context, [postId], transaction);
    return deal;
}

export async function lockVisibleDeal(context, member, postId, transaction) {
    const post = await findVisiblePost(context, member, postId, postLock(context, transaction));
    const [deal] = await withResponses(context, [post], transaction);
    return deal;
}

export function announcePost({ events }, { post, responses }, change, transaction) {
    const audience = new Set([post.authorId, ...responses.map(({ responderId }) => responderId)]);
    events.send([...audience], { type: "post", id: post.id, change }, transaction);
}

function announceResponse({ events }, { id, postId, postAuthorId, responderId, state }, transaction) {
    events.send([postAuthorId, responderId], { type: "response", id, postId, state }, transaction);
}

function countsOf({ responses }) {
    const count = (wanted) => responses.filter(({ state }) => state === wanted).length;
    return { acceptedCount: count("accepted"), pendingCount: count("pending") };
}

// All that the state table can change.
const RESPONSE_PROGRESS = ["id", "state", "endReason", "authorConfirmed", "responderConfirmed"];
const POST_PROGRESS = ["id", "stage", "acceptedCount", "pendingCount"];

async function storeResponses(context, updates, transaction) {
    const responses = updates.map(({ response, changes }) => response.set(changes));
    const rows = responses.map((response) => pick(response, RESPONSE_PROGRESS));
    await updateRows(context.db.Response, rows, transaction);
    for (const response of responses) announceResponse(context, response, transaction);
}

/** Stores each deal's post at its `stage`, with its responses counted afresh. */
async function storePosts(context, outcomes, transaction) {
    for (const { deal, stage } of outcomes) {
        if (stage !== deal.post.stage) announcePost(context, deal, stage, transaction);
        deal.post.set({ stage, ...countsOf(deal) });
    }
    const rows = outcomes.map(({ deal }) => pick(deal.post, POST_PROGRESS));
    await updateRows(context.db.Post, rows, transaction);
}

/** Stores outcomes of the state table, each `{deal, stage, updates}`, and tells those whom they concern. */
export async function settleDeals(context, outcomes, transaction) {
    const updates = outcomes.flatMap(({ deal, updates }) => updates.map((update) => ({ ...update, deal })));
    const noLongerOpen = outcomes
        .filter(({ deal, stage }) => deal.post.stage === "open" && stage !== "open")
        .map(({ deal }) => deal.post);

    await storeResponses(context, updates, transaction);
    await keepEntries(context, updates, transaction);
    await noticeResponseUpdates(context, updates, transaction);
    await lapseRingsOfPosts(context, noLongerOpen, transaction);
    await followLegs(context, updates, transaction);
    await storePosts(context, outcomes, transaction);
}

export const settleDeal = (context, deal, outcome, transaction) =>
    settleDeals(context, [{ deal, ...outcome }], transaction);

const conversationOf = ({ id, postId, postAuthorId, responderId, offerText, createdAt }) => ({
    id,
    postId,
    authorId: postAuthorId,
    responderId,
    lastMessage: offerText ?? "",
    lastAt: createdAt,
});

/** Adds a pending response, with its conversation, for each `{deal, ...fields}`. The deals must then be settled. */
export async function addResponses(context, additions, transaction) {
    const { Conversation, Response } = context.db;
    const rows = additions.map(({ deal: { post, now }, ...fields }) => ({
        ...fields,
        postId: post.id,
        postAuthorId: post.authorId,
        createdAt: now,
    }));
    const responses = await Response.bulkCreate(rows, { transaction });
    await Conversation.bulkCreate(responses.map(conversationOf), { returning: false, transaction });
    additions.forEach(({ deal }, index) => deal.responses.push(responses[index]));
    for (const response of responses) announceResponse(context, response, transaction);
    return responses;
}
