import { DELETED_MEMBER } from "@goodturn/rules/messages";
import { statement } from "../statement.js";

// What foreign keys cannot do. Each runs before the account is deleted, with `$memberId` and `$emailHash`.

const OWN_POST_IDS = "ARRAY(SELECT id::text FROM posts WHERE author_id = $memberId::uuid)";

export const DELETE_CODES = statement(
    "purge-codes",
    "DELETE FROM sign_in_codes WHERE email_hash = $emailHash",
);

export const DELETE_ALLOWANCES = statement(
    "purge-allowances",
    "DELETE FROM allowances WHERE subject IN ($memberId, $emailHash)",
);

export const BLANK_MESSAGES = statement(
    "purge-messages",
    `UPDATE messages SET sender_id = NULL, kind = 'text', body = '${DELETED_MEMBER}' WHERE sender_id = $memberId`,
);

export const BLANK_PREVIEWS = statement(
    "purge-previews",
    `UPDATE conversations SET last_message = '${DELETED_MEMBER}'
    WHERE (author_id = $memberId AND is_last_from_author) OR (responder_id = $memberId AND NOT is_last_from_author)`,
);

export const CLEAR_UNREAD = statement(
    "purge-unread",
    "UPDATE conversations SET author_unread = 0, responder_unread = 0 WHERE author_id = $memberId OR responder_id = $memberId",
);

export const DELETE_DESERTED_CHATS = statement(
    "purge-deserted-chats",
    `DELETE FROM conversations
    WHERE (author_id = $memberId AND responder_id IS NULL) OR (responder_id = $memberId AND author_id IS NULL)`,
);

export const BLANK_DECISION_REASONS = statement(
    "purge-decision-reasons",
    "UPDATE moderation_entries SET reason = NULL WHERE subject_id = $memberId OR moderator_id = $memberId",
);

// A reference about the member goes with them, and so must a report's copy of it.
const REPORT_IDS = `SELECT id FROM reports WHERE subject_id = $memberId OR reporter_id = $memberId
    UNION SELECT report.id FROM member_references reference
    JOIN reports report ON report.subject_id = reference.author_id AND report.target_id = reference.id
    WHERE reference.subject_id = $memberId`;

export const DELETE_REPORTS = statement(
    "purge-reports",
    `WITH gone AS (DELETE FROM reports WHERE id IN (${REPORT_IDS}) RETURNING id)
    DELETE FROM notices USING gone WHERE kind = 'report_received' AND details ->> 'reportId' = gone.id::text`,
);

// A ring's third post is named only in the notice's key.
export const DELETE_RING_ALERTS = statement(
    "purge-ring-alerts",
    `DELETE FROM notices WHERE kind = 'ring_found' AND string_to_array(once_key, ',') && ${OWN_POST_IDS}`,
);

export const DELETE_UNFINISHED_EXCHANGES = statement(
    "purge-unfinished-exchanges",
    "DELETE FROM exchange_entries WHERE other_id = $memberId AND completed_at IS NULL",
);

export const DELETE_JOBS = statement(
    "purge-jobs",
    `SELECT (graphile_worker.remove_job(key)).id FROM graphile_worker.jobs
    WHERE right(key, 36) = ANY (${OWN_POST_IDS} || $memberId::uuid::text)`,
);

/** Pending requests that no open report holds back, or that have waited long enough. */
export const DUE_DELETIONS = statement(
    "due-deletions",
    `SELECT member_id AS "memberId" FROM deletion_requests request
    WHERE state = 'pending' AND (requested_at <= $overdueSince
        OR NOT EXISTS (SELECT FROM reports WHERE subject_id = request.member_id AND reports.state = 'open'))
    ORDER BY requested_at`,
);

/** Two purges at once could each leave a shared chat to the other's member. */
export const TAKE_TURNS = statement("purge-turn", "SELECT pg_advisory_xact_lock(hashtext('goodturn purge'))");
