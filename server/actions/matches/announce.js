import { isWithinRadius } from "@goodturn/rules/distance";
import { MATCH_NOTICES_A_DAY } from "@goodturn/rules/matches";
import { WIDEST_RADIUS_KM } from "@goodturn/rules/members";
import { tryToSpend } from "../allowances.js";
import { recordNotices } from "../notices/record.js";
import { isInFeeds } from "../posts/listed.js";
import { findMatches, postIdsOf } from "./find.js";

// One swap can be taken up only once, so it is not worth the attention of a whole city.
const MAX_MEMBERS_TOLD = 30;

const MATCHED_FIELDS = ["offerText", "wantText", "lat", "lng"];

/** Call before saving the post: only a new swap, or one whose terms or place changed, can make new matches. */
export async function queueMatchNotices({ jobs }, post, transaction) {
    if (post.type !== "swap" || !MATCHED_FIELDS.some((field) => post.changed(field))) return;
    await jobs.add(
        { name: "notice-matches", payload: { postId: post.id }, key: `matches ${post.id}` },
        transaction,
    );
}

function noticesOf(match, own) {
    const { kind, supplier, receiver } = match;
    const noticeTo = (swap) => ({
        kind: kind === "ring" ? "ring_found" : "match_found",
        memberId: swap.authorId,
        actorId: own.authorId,
        postId: own.id,
        details: { ownPostId: swap.id },
        onceKey: String([own.id, ...postIdsOf(match)].sort()),
    });
    if (kind === "ring") return [supplier, receiver].map(noticeTo);
    return kind === "two-way" && isWithinRadius(supplier, own) ? noticeTo(supplier) : [];
}

/** An edit finds the same matches again, and those must not use up their recipients' notices for the day. */
async function isNews({ db }, { memberId, kind, onceKey }, transaction) {
    return (await db.Notice.count({ where: { memberId, kind, onceKey }, transaction })) === 0;
}

/** Tells each neighbour of the best match that a swap gives them. Its author sees theirs on the post. */
export async function noticeMatches(context, { postId }) {
    const post = await context.db.Post.findByPk(postId, { include: "author" });
    if (!isInFeeds(post, context.clock.now())) return;

    // A neighbour may reach further than the author does.
    const radiusKm = WIDEST_RADIUS_KM;
    const { own, matches } = await findMatches(context, { post, author: post.author, radiusKm });
    const bestByMember = new Map();
    for (const notice of matches.flatMap((match) => noticesOf(match, own))) {
        if (bestByMember.size === MAX_MEMBERS_TOLD) break;
        if (!bestByMember.has(notice.memberId)) bestByMember.set(notice.memberId, notice);
    }

    await context.db.transaction(async (transaction) => {
        const notices = [];
        // Allowances are locked in one order, so that two of these jobs cannot wait for each other.
        for (const memberId of [...bestByMember.keys()].sort()) {
            const notice = bestByMember.get(memberId);
            context.events.send([memberId], { type: "match", postId: notice.details.ownPostId }, transaction);
            if (!(await isNews(context, notice, transaction))) continue;
            if (await tryToSpend(context, MATCH_NOTICES_A_DAY, memberId, transaction)) notices.push(notice);
        }
        await recordNotices(context, notices, transaction);
    });
}
