import { Op } from "sequelize";
import { invalid } from "../../errors.js";

const COPIED_FIELDS = ["id", "senderId", "kind", "body", "sentAt"];

/** Copies of the chosen messages, oldest first. Each must be from a chat between these two members. */
export async function copyMessages({ db }, reporter, subjectId, messageIds, transaction) {
    if (messageIds.length === 0) return [];
    const chats = await db.Conversation.findAll({
        where: {
            [Op.or]: [
                { authorId: reporter.id, responderId: subjectId },
                { authorId: subjectId, responderId: reporter.id },
            ],
        },
        attributes: ["id"],
        transaction,
    });
    const messages = await db.Message.findAll({
        where: { id: messageIds, conversationId: chats.map(({ id }) => id) },
        attributes: COPIED_FIELDS,
        order: ["sentAt", "seq"],
        raw: true,
        transaction,
    });
    if (messages.length < new Set(messageIds).size) {
        throw invalid({ messageIds: "Attach only messages from your chats with this member." });
    }
    return messages;
}
