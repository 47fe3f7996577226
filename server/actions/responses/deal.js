import { whereNotBlocked } from "../../db/conditions.js";
import { notFound } from "../../errors.js";
import { keepEntries } from "../exchanges/entries.js";
import { noticeResponseUpdates } from "../notices/responseNotices.js";
import { findVisiblePost } from "../posts/read.js";
import { followOutcome } from "../rings/follow.js";

// A deal is a post with its responses, held under the post's row lock. Every change of state passes
// through this file, so that no order of concurrent requests can break a limit.

/** Responses across a block are left out: the block has ended them, and their senders must hear nothing. */
async function withResponses({ db, clock }, post, transaction) {
    const responses = await db.Response.findAll({
        where: { postId: post.id, ...whereNotBlocked(db, { id: post.authorId }, "responder_id") },
        transaction,
    });
    return { post, responses, now: clock.now() };
}

const postLock = ({ db }, transaction) => ({
    lock: { level: transaction.LOCK.NO_KEY_UPDATE, of: db.Post },
    transaction,
});

export async function lockDeal(context, postId, transaction) {
    const post = await context.db.Post.findByPk(postId, postLock(context, transaction));
    if (!post) throw notFound("post");
    return withResponses(context, post, transaction);
}

export async function lockVisibleDeal(context, member, postId, transaction) {
    const post = await findVisiblePost(context, member, postId, postLock(context, transaction));
    return withResponses(context, post, transaction);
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

/** Stores an outcome of the state table, and tells those whom it concerns. */
export async function settleDeal(context, deal, { stage, updates }, transaction) {
    for (const { response, changes } of updates) {
        await response.update(changes, { transaction });
        announceResponse(context, response, transaction);
    }
    await keepEntries(context, deal, updates, transaction);
    await noticeResponseUpdates(context, updates, transaction);
    await followOutcome(context, deal.post, { stage, updates }, transaction);
    if (stage !== deal.post.stage) announcePost(context, deal, stage, transaction);
    await deal.post.update({ stage, ...countsOf(deal) }, { transaction });
}

/** Adds a pending response to the deal, with its conversation. */
export async function addResponse(context, deal, fields, transaction) {
    const { db } = context;
    const { post, now } = deal;
    const response = await db.Response.create(
        { ...fields, postId: post.id, postAuthorId: post.authorId, createdAt: now },
        { transaction },
    );
    await db.Conversation.create(
        {
            id: response.id,
            postId: post.id,
            authorId: post.authorId,
            responderId: response.responderId,
            lastMessage: response.offerText ?? "",
            lastAt: now,
        },
        { transaction },
    );
    deal.responses.push(response);
    await post.update(countsOf(deal), { transaction });
    announceResponse(context, response, transaction);
    return response;
}
