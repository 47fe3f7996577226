import { statement } from "../statement.js";

export const SENT_MESSAGES = statement(
    "sent-messages",
    `SELECT message.sent_at AS "sentAt", chat.post_id AS "postId", message.kind, message.body
    FROM messages message JOIN conversations chat ON chat.id = message.conversation_id
    WHERE message.sender_id = $memberId ORDER BY message.sent_at, message.seq`,
);
