import { EXPIRY_WARNING, UNREAD_CHAT_WAIT } from "@goodturn/rules/notices";
import { earlier, later, MINUTE } from "@goodturn/rules/time";
import { Op } from "sequelize";
import { AGREED_SEATS_LAPSING } from "../../db/queries/rings.js";
import { CHATS_LEFT_UNREAD } from "../../db/queries/unreadChats.js";
import { endedNotice } from "./responseNotices.js";
import { sweepForNotices } from "./sweep.js";

const expiringIn = ({ from, until }) => ({ isDeleted: false, expiresAt: { [Op.gt]: from, [Op.lte]: until } });

/** The oldest unread message names the notice, so a chat raises no other until that one is read. */
export function noticeUnreadChats(context) {
    const sweep = { name: "unread-chats", until: earlier(context.clock.now(), UNREAD_CHAT_WAIT) };
    return sweepForNotices(context, sweep, async (span, transaction) => {
        const chats = await context.db.run(CHATS_LEFT_UNREAD, span, transaction);
        return chats.map(({ seq, ...ids }) => ({
            ...ids,
            kind: "chat_unread",
            details: { seq },
            onceKey: `${ids.responseId} ${seq}`,
        }));
    });
}

// The author of a short-lived post has only just chosen its deadline.
const needsWarning = ({ createdAt, expiresAt }) => expiresAt - createdAt > 2 * EXPIRY_WARNING;

export function noticeExpiringPosts(context) {
    const sweep = { name: "expiring-posts", until: later(context.clock.now(), EXPIRY_WARNING) };
    return sweepForNotices(context, sweep, async (span, transaction) => {
        const posts = await context.db.Post.findAll({
            where: { ...expiringIn(span), stage: { [Op.ne]: "closed" }, isHidden: false },
            attributes: ["id", "authorId", "createdAt", "expiresAt"],
            raw: true,
            transaction,
        });
        return posts.filter(needsWarning).map(({ id, authorId }) => ({
            kind: "post_expiring",
            memberId: authorId,
            postId: id,
            onceKey: id,
        }));
    });
}

/** A deadline ends the pending responses with no write, so there is no transaction to record this in. */
export function noticeLapsedResponses(context) {
    const sweep = { name: "lapsed-responses", until: context.clock.now() };
    return sweepForNotices(context, sweep, async (span, transaction) => {
        const responses = await context.db.Response.findAll({
            where: { state: "pending" },
            include: { association: "post", where: expiringIn(span), attributes: [] },
            raw: true,
            transaction,
        });
        return responses.map((response) => endedNotice(response, "post_expired"));
    });
}

/** Tells those who had agreed. It stays a minute behind, since an early lapse is dated before it commits. */
export function noticeLapsedRings(context) {
    const sweep = { name: "lapsed-rings", until: earlier(context.clock.now(), MINUTE) };
    return sweepForNotices(context, sweep, async (span, transaction) => {
        const seats = await context.db.run(AGREED_SEATS_LAPSING, span, transaction);
        return seats.map(({ memberId, ringId }) => ({ kind: "ring_lapsed", memberId, details: { ringId } }));
    });
}
