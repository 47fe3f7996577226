import { pick } from "@goodturn/rules/pick";
import { stageAt } from "@goodturn/rules/postLife";
import { standingAt } from "@goodturn/rules/responses";
import { Op } from "sequelize";
import { SENT_MESSAGES } from "../../db/queries/sentMessages.js";
import { PASSKEY_FIELDS } from "../../presenters/passkeys.js";
import { LISTED_POST_FIELDS } from "../../presenters/posts.js";
import { readProfile } from "../members/profile.js";

// A download holds what the member wrote and what is recorded about them, but no one else's words.

/** A reader of one section: these fields of the rows that `whereOf(memberId)` picks, ordered by the first. */
export const rowsOf =
    (section, model, whereOf, attributes) =>
    async ({ db }, { id }) => ({
        [section]: await db[model].findAll({
            where: whereOf(id),
            attributes,
            order: [attributes[0]],
            raw: true,
        }),
    });

export const profile = async (context, member) => ({
    profile: { ...(await readProfile(context, member)), rulesAcceptedAt: member.rulesAcceptedAt },
});

export async function posts({ db, clock }, { id }) {
    const rows = await db.Post.findAll({ where: { authorId: id }, order: ["createdAt"], raw: true });
    const fields = [...LISTED_POST_FIELDS, "isDeleted"];
    return { posts: rows.map((post) => ({ ...pick(post, fields), stage: stageAt(post, clock.now()) })) };
}

export async function responses({ db, clock }, { id }) {
    const rows = await db.Response.findAll({
        where: { responderId: id },
        include: "post",
        order: ["createdAt"],
    });
    const fields = ["createdAt", "postId", "offerText", "authorConfirmed", "responderConfirmed"];
    return {
        responses: rows.map((row) => ({ ...pick(row, fields), ...standingAt(row, row.post, clock.now()) })),
    };
}

export async function dismissedMatches({ db }, { id }) {
    const ownPosts = await db.Post.findAll({ where: { authorId: id }, attributes: ["id"] });
    return {
        dismissedMatches: await db.Dismissal.findAll({ where: { postId: ownPosts.map((post) => post.id) } }),
    };
}

export const sessions = rowsOf("sessions", "Session", (accountId) => ({ accountId }), [
    "createdAt",
    "expiresAt",
]);

export const passkeys = rowsOf("passkeys", "Passkey", (accountId) => ({ accountId }), PASSKEY_FIELDS);

export const conversations = rowsOf(
    "conversations",
    "Conversation",
    (id) => ({ [Op.or]: { authorId: id, responderId: id } }),
    ["lastAt", "postId", "lastSeq"],
);

export const messages = async ({ db }, { id }) => ({
    messages: await db.run(SENT_MESSAGES, { memberId: id }),
});

export const photos = rowsOf("photos", "Photo", (ownerId) => ({ ownerId }), ["createdAt", "id", "url"]);

export const blocks = rowsOf("blocks", "Block", (blockerId) => ({ blockerId }), ["createdAt", "blockedId"]);

export const reports = rowsOf("reports", "Report", (reporterId) => ({ reporterId }), [
    "createdAt",
    "targetType",
    "targetId",
    "reason",
    "note",
]);

// A dismissal is left out, since it would tell them of a report that came to nothing.
export const decisions = rowsOf(
    "moderationDecisions",
    "ModerationEntry",
    (subjectId) => ({ subjectId, action: { [Op.ne]: "dismiss" } }),
    ["createdAt", "action", "postId", "reason"],
);

export const notices = rowsOf("notices", "Notice", (memberId) => ({ memberId }), [
    "createdAt",
    "kind",
    "postId",
    "isRead",
]);

export const ringSeats = rowsOf("ringSeats", "RingSeat", (memberId) => ({ memberId }), [
    "ringId",
    "postId",
    "gives",
    "answer",
]);
