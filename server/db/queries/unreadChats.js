import { statement } from "../statement.js";

/** Joins `chat` to each of its members who has something unread, as `reader`, and to the oldest of it. */
const WITH_FIRST_UNREAD = `
    JOIN LATERAL (
        VALUES (chat.author_id, chat.author_unread), (chat.responder_id, chat.responder_unread)
    ) reader (id, unread) ON reader.unread > 0
    CROSS JOIN LATERAL (
        SELECT seq, sender_id, sent_at FROM messages
        WHERE conversation_id = chat.id AND sender_id <> reader.id
        ORDER BY seq DESC OFFSET greatest(reader.unread - 1, 0) LIMIT 1
    ) first_unread`;

/** Looks only at chats that had a message between two times, however many others there are. */
export const CHATS_LEFT_UNREAD = statement(
    "chats-left-unread",
    `SELECT reader.id AS "memberId", first_unread.sender_id AS "actorId", chat.post_id AS "postId",
        chat.id AS "responseId", first_unread.seq
    FROM conversations chat ${WITH_FIRST_UNREAD}
    WHERE chat.id = ANY (ARRAY(
            SELECT DISTINCT conversation_id FROM messages WHERE sent_at > $from AND sent_at <= $until
        ))
        AND chat.post_id IS NOT NULL AND first_unread.sent_at <= $until`,
);

export const UNREAD_IN_CHAT = statement(
    "unread-in-chat",
    `SELECT first_unread.seq AS "firstSeq" FROM conversations chat ${WITH_FIRST_UNREAD}
    WHERE chat.id = $conversationId AND reader.id = $memberId`,
);
