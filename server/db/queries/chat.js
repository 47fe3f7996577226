import { notBlocked } from "../conditions.js";
import { statement } from "../statement.js";
import { spendOneUse } from "./allowances.js";

const OTHER_ID = "CASE WHEN chat.author_id = $memberId THEN chat.responder_id ELSE chat.author_id END";
const OWN_UNREAD =
    "CASE WHEN chat.author_id = $memberId THEN chat.author_unread ELSE chat.responder_unread END";
const IS_OWN_CHAT = `(chat.author_id = $memberId OR chat.responder_id = $memberId)
    AND ${notBlocked("$memberId", OTHER_ID)}`;

/**
 * Checks, limits, numbers and stores a message in one round trip. `verdict` is "send" when every check
 * passes, and `seq` is then null only if the sender is at their limit.
 */
export const STORE_MESSAGE = statement(
    "store-message",
    `WITH checked AS (
        SELECT other.id AS other_id, earlier.seq AS earlier_seq,
            CASE
                WHEN NOT EXISTS (SELECT FROM sessions WHERE id = $sessionId AND expires_at > $now)
                    THEN 'signed_out'
                WHEN earlier.sender_id = $memberId AND earlier.conversation_id = $conversationId THEN 'repeat'
                WHEN chat.id IS NULL THEN 'not_found'
                WHEN earlier.id IS NOT NULL THEN 'id_taken'
                WHEN (SELECT status FROM members WHERE id = $memberId) <> 'active' THEN 'suspended'
                WHEN other.id IS NULL OR other.status = 'deleting' THEN 'member_left'
                ELSE 'send'
            END AS verdict
        FROM (SELECT) attempt
        LEFT JOIN messages earlier ON earlier.id = $id
        LEFT JOIN conversations chat ON chat.id = $conversationId AND ${IS_OWN_CHAT}
        LEFT JOIN members other ON other.id = ${OTHER_ID}
    ),
    allowed AS (${spendOneUse("FROM checked WHERE verdict = 'send'")}),
    numbered AS (
        UPDATE conversations SET
            last_seq = last_seq + 1,
            last_message = $preview,
            last_at = $now,
            is_last_from_author = author_id = $memberId,
            author_unread = author_unread + (author_id <> $memberId)::int,
            responder_unread = responder_unread + (responder_id <> $memberId)::int
        FROM allowed WHERE id = $conversationId
        RETURNING last_seq, CASE WHEN is_last_from_author THEN responder_unread ELSE author_unread END AS unread
    ),
    stored AS (
        INSERT INTO messages (id, conversation_id, seq, sender_id, kind, body, sent_at)
        SELECT $id, $conversationId, last_seq, $memberId, $kind, $body, $now FROM numbered
    )
    SELECT verdict, other_id AS "otherId", coalesce(last_seq, earlier_seq) AS seq, unread AS "otherUnread"
    FROM checked LEFT JOIN numbered ON true`,
);

const unreadAfterMark = (side) => `CASE WHEN chat.${side}_id = $memberId
    THEN least(chat.${side}_unread, (
        SELECT count(*) FROM (
            SELECT FROM messages
            WHERE conversation_id = $conversationId AND seq > $seq AND sender_id IS DISTINCT FROM $memberId
            LIMIT chat.${side}_unread
        ) still_unread
    ))
    ELSE chat.${side}_unread END`;

export const LOCK_OWN_CHAT = statement(
    "lock-own-chat",
    `SELECT id FROM conversations chat WHERE id = $conversationId AND ${IS_OWN_CHAT} FOR NO KEY UPDATE`,
);

/** Needs the chat locked by an earlier statement, or its count could miss a message that is arriving. */
export const MARK_READ = statement(
    "mark-read",
    `UPDATE conversations chat
    SET author_unread = ${unreadAfterMark("author")}, responder_unread = ${unreadAfterMark("responder")}
    WHERE id = $conversationId
    RETURNING ${OWN_UNREAD} AS unread, last_seq AS "lastSeq"`,
);

export const TOTAL_UNREAD = statement(
    "total-unread",
    `SELECT coalesce(sum(${OWN_UNREAD}), 0)::int AS count FROM conversations chat WHERE ${IS_OWN_CHAT}`,
);
