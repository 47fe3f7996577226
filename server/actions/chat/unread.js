import { LOCK_OWN_CHAT, MARK_READ, TOTAL_UNREAD } from "../../db/queries/chat.js";
import { notFound } from "../../errors.js";

export async function countUnread({ db }, member) {
    const [total] = await db.run(TOTAL_UNREAD, { memberId: member.id });
    return total;
}

/** Marks everything up to `seq` as read. An older mark, from a slower phone, changes nothing. */
export const markRead = ({ db, events }, member, conversationId, { seq }) =>
    db.transaction(async (transaction) => {
        const values = { memberId: member.id, conversationId, seq };
        const [chat] = await db.run(LOCK_OWN_CHAT, values, transaction);
        if (!chat) throw notFound("conversation");

        const [{ unread, lastSeq }] = await db.run(MARK_READ, values, transaction);
        events.send([member.id], { type: "unread", conversationId, count: unread, lastSeq }, transaction);
        return { unread };
    });
