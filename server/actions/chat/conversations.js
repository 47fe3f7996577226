import { Op } from "sequelize";
import { whereNotBlocked } from "../../db/conditions.js";
import { findPage } from "../../db/paging.js";
import { notFound } from "../../errors.js";
import { presentConversation } from "../../presenters/chat.js";

const PARTIES = ["author", "responder"];
const EVERYTHING_SHOWN = [...PARTIES, "response", "post"];

const visibleTo = (db, member) => ({
    [Op.or]: { authorId: member.id, responderId: member.id },
    ...whereNotBlocked(db, member, '"Conversation".author_id', '"Conversation".responder_id'),
});

export async function findVisibleConversation({ db }, member, id, include = PARTIES) {
    const conversation = await db.Conversation.findOne({ where: { id, ...visibleTo(db, member) }, include });
    if (!conversation) throw notFound("conversation");
    return conversation;
}

export async function readConversation(context, member, id) {
    const conversation = await findVisibleConversation(context, member, id, EVERYTHING_SHOWN);
    return presentConversation(conversation, member, context.clock.now());
}

export const listConversations = ({ db, clock }, member, page) =>
    findPage(
        db.Conversation,
        // The subquery picks the page first, so that only its rows are joined.
        { where: visibleTo(db, member), include: EVERYTHING_SHOWN, newestBy: "lastAt", subQuery: true },
        page,
        (conversation) => presentConversation(conversation, member, clock.now()),
    );
