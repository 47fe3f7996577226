import { LIVE_STATES } from "@goodturn/rules/responses";
import { recordNotices } from "./record.js";

const about = ({ id, postId }) => ({ responseId: id, postId });

const toAuthor = (kind, response) => ({
    ...about(response),
    kind,
    memberId: response.postAuthorId,
    actorId: response.responderId,
});

const toResponder = (kind, response) => ({
    ...about(response),
    kind,
    memberId: response.responderId,
    actorId: response.postAuthorId,
});

/** For a response that ended because of what became of its post. */
export const endedNotice = (response, endReason) => ({
    ...toResponder("response_ended", response),
    details: { endReason },
    onceKey: response.id,
});

function noticesOf({ response, changes: { state, endReason, authorConfirmed, responderConfirmed } }) {
    if (authorConfirmed || responderConfirmed) {
        const toOtherParty = authorConfirmed ? toResponder : toAuthor;
        return toOtherParty(state === "completed" ? "exchange_completed" : "completion_asked", response);
    }
    // A ring tells its three members itself.
    if (response.ringId) return [];
    if (state === "accepted") return toResponder("response_accepted", response);
    if (endReason === "declined") return toResponder("response_declined", response);
    if (endReason === "withdrawn") return toAuthor("response_withdrawn", response);
    // A notice would give a block away.
    return endReason === "member_unavailable" ? [] : endedNotice(response, endReason);
}

export const noticeNewResponse = (context, response, transaction) =>
    recordNotices(context, [toAuthor("response_received", response)], transaction);

/** Tells the party who did not cause each of the state table's updates. */
export const noticeResponseUpdates = (context, updates, transaction) =>
    recordNotices(context, updates.flatMap(noticesOf), transaction);

/** Tells those with a live response. A run of edits leaves each of them one notice, the latest. */
export async function noticeEdit(context, { post, responses }, transaction) {
    const kind = "post_edited";
    const live = responses.filter(({ state }) => LIVE_STATES.includes(state));
    // With no response named, the notice goes when the post that it leads to is deleted.
    const notices = live.map((response) => ({ ...toResponder(kind, response), responseId: null }));
    await context.db.Notice.destroy({ where: { kind, postId: post.id }, transaction });
    await recordNotices(context, notices, transaction);
}
