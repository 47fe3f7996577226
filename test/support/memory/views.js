import { pageQuerySchema } from "@goodturn/rules/fields";
import { publicPoint } from "@goodturn/rules/geohash";
import { previewOf } from "@goodturn/rules/messages";
import { stageAt, stateAt } from "@goodturn/rules/postLife";
import { standingAt } from "@goodturn/rules/responses";
import { parse } from "./refusals";

export const byId = (rows, id) => rows.find((row) => row.id === id);
export const responsesTo = (db, post) => db.responses.filter(({ postId }) => postId === post.id);

/** Whether no block, either way, stands between the caller and any of these members. */
export const isUnblocked = ({ db, member }, ...otherIds) =>
    otherIds.every(
        (id) => !member.blockedIds.includes(id) && !byId(db.members, id)?.blockedIds.includes(member.id),
    );

/** One page of rows that are already in order. The cursor is the id of the last row given. */
export function pageOf(rows, query, present = (row) => row) {
    const { cursor, limit } = parse(pageQuerySchema, query);
    const rest = rows.slice(rows.findIndex(({ id }) => id === cursor) + 1);
    return { items: rest.slice(0, limit).map(present), nextCursor: rest[limit] ? rest[limit - 1].id : null };
}

export function cardOf(db, memberId) {
    const member = byId(db.members, memberId);
    if (!member) return null;
    const { id, displayName, businessName, category, servicesOffered, photoUrl, areaLabel, atHome } = member;
    const shown = { id, displayName, businessName, category, servicesOffered, photoUrl, areaLabel, atHome };
    return { ...shown, ...publicPoint(member), createdAt: member.createdAt };
}

export const feedPostView = (db, { isDeleted, ...post }) => ({
    ...post,
    stage: stageAt(post, new Date()),
    state: stateAt(post, new Date()),
    author: cardOf(db, post.authorId),
});

export function postView(db, post) {
    const count = (state) =>
        responsesTo(db, post).filter((each) => standingAt(each, post, new Date()).state === state).length;
    return { ...feedPostView(db, post), acceptedCount: count("accepted"), pendingCount: count("pending") };
}

export function responseView(db, response) {
    const post = byId(db.posts, response.postId);
    return {
        ...response,
        ...standingAt(response, post, new Date()),
        silentIds: [post.authorId, response.responderId].filter(
            (id) => byId(db.members, id)?.status === "suspended",
        ),
        responder: cardOf(db, response.responderId),
        post: { ...postView(db, post), isDeleted: post.isDeleted },
    };
}

export const unreadIn = ({ messages, readSeqs }, memberId) =>
    messages.filter(({ seq, senderId }) => senderId !== memberId && seq > (readSeqs[memberId] ?? 0)).length;

export function conversationView(db, conversation, member) {
    const { id, memberIds, messages, opening, createdAt } = conversation;
    const response = byId(db.responses, id);
    const last = messages.at(-1);
    return {
        id,
        memberIds,
        lastMessage: last ? previewOf(last) : opening,
        lastAt: last?.sentAt ?? createdAt,
        lastSeq: messages.length,
        unread: unreadIn(conversation, member.id),
        otherMember: cardOf(
            db,
            memberIds.find((memberId) => memberId !== member.id),
        ),
        response: response ? responseView(db, response) : null,
    };
}
