import { Op } from "sequelize";
import { badCursor } from "../../db/paging.js";
import { otherMemberOf, presentMessage } from "../../presenters/chat.js";
import { hasLeft } from "../../presenters/members.js";
import { findVisibleConversation } from "./conversations.js";

const DIRECTIONS = {
    after: { beyond: Op.gt, order: "ASC" },
    before: { beyond: Op.lt, order: "DESC" },
};

function startOf({ cursor, after }, { lastSeq }) {
    if (!cursor)
        return after === undefined ? { way: "before", seq: lastSeq + 1 } : { way: "after", seq: after };
    const match = /^(after|before)_(\d{1,9})$/.exec(cursor);
    if (!match) throw badCursor();
    return { way: match[1], seq: Number(match[2]) };
}

/** The latest messages, leading back to older ones, or those `after` a number. A page is always oldest first. */
export async function listMessages(context, member, conversationId, query) {
    const conversation = await findVisibleConversation(context, member, conversationId);
    const { way, seq } = startOf(query, conversation);
    const { beyond, order } = DIRECTIONS[way];
    const found = await context.db.Message.findAll({
        where: { conversationId, seq: { [beyond]: seq } },
        order: [["seq", order]],
        limit: query.limit + 1,
        raw: true,
    });

    const page = found.slice(0, query.limit);
    const hasOtherLeft = hasLeft(otherMemberOf(conversation, member));
    return {
        items: page
            .toSorted((first, second) => first.seq - second.seq)
            .map((message) =>
                presentMessage(message, { isFromLeaver: hasOtherLeft && message.senderId !== member.id }),
            ),
        nextCursor: found.length > page.length ? `${way}_${page.at(-1).seq}` : null,
    };
}
