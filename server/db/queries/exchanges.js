import { ACCEPT_LIMITS } from "@goodturn/rules/postLife";
import { notBlocked } from "../conditions.js";
import { statement } from "../statement.js";

/** The member's responses, as author or responder, each with its post and the other party. */
const dealsWhere = (condition) => `
    SELECT response.*, response.post_author_id = $memberId AS is_author, post.title, post.type, post.expires_at,
        post.is_hidden, post.accepted_count, other.id AS other_id, other.business_name
    FROM responses response
    JOIN posts post ON post.id = response.post_id
    JOIN members other ON other.id = coalesce(nullif(response.responder_id, $memberId), response.post_author_id)
    WHERE $memberId::uuid IN (response.post_author_id, response.responder_id) AND (${condition})
        AND other.status <> 'deleting' AND ${notBlocked("$memberId", "other.id")}`;

const ABOUT_DEAL = `deal.id AS "responseId", deal.title, deal.other_id AS "otherId", deal.business_name AS "businessName"`;

const unanswered = (table, responseId) =>
    `FROM ${table} WHERE response_id = ${responseId} AND confirmed_at IS NULL AND proposer_id <> $memberId`;

export const WAITING_FOR_MEMBER = statement(
    "waiting-for-member",
    `SELECT task.kind || ':' || deal.id AS id, task.kind, ${ABOUT_DEAL}, task.ends_at AS "endsAt"
    FROM (${dealsWhere(`response.state IN ('pending', 'accepted')
        OR response.state = 'completed' AND (SELECT true ${unanswered("valuations", "response.id")})`)}) deal
    CROSS JOIN LATERAL (
        SELECT 'response' AS kind, deal.expires_at AS ends_at
        WHERE deal.state = 'pending' AND deal.is_author AND NOT deal.is_hidden AND deal.expires_at > $now
            AND deal.accepted_count < ('${JSON.stringify(ACCEPT_LIMITS)}'::jsonb -> deal.type)::int
        UNION ALL
        SELECT 'handover', starts_at ${unanswered("handovers", "deal.id")}
            AND deal.state = 'accepted' AND starts_at > $now
        UNION ALL
        SELECT 'valuation', NULL ${unanswered("valuations", "deal.id")}
        UNION ALL
        SELECT 'completion', NULL WHERE deal.state = 'accepted'
            AND CASE WHEN deal.is_author THEN deal.responder_confirmed ELSE deal.author_confirmed END
    ) task
    ORDER BY task.ends_at, deal.created_at, task.kind LIMIT $limit::int`,
);

export const AGREED_HANDOVERS = statement(
    "agreed-handovers",
    `SELECT handover.id, handover.starts_at AS "startsAt", handover.place, ${ABOUT_DEAL}
    FROM (${dealsWhere("response.state = 'accepted'")}) deal
    JOIN handovers handover ON handover.response_id = deal.id
    WHERE handover.starts_at > $since AND (handover.confirmed_at IS NOT NULL OR handover.proposer_id = $memberId)
    ORDER BY handover.starts_at LIMIT $limit::int`,
);

/** A block closes the way to the chat, but the books still have to say whom the member dealt with. */
export const COMPLETED_ENTRIES = statement(
    "completed-entries",
    `SELECT entry.id, entry.exchange_id AS "exchangeId", entry.kind, entry.direction, entry.what,
        entry.amount::float8, entry.currency, entry.completed_at AS "completedAt",
        other.business_name AS "businessName",
        CASE WHEN other.id IS NOT NULL AND ${notBlocked("$memberId", "other.id")}
            THEN entry.response_id END AS "responseId"
    FROM exchange_entries entry
    LEFT JOIN members other ON other.id = entry.other_id AND other.status <> 'deleting'
    WHERE entry.member_id = $memberId AND entry.completed_at BETWEEN $from AND $until
    ORDER BY entry.completed_at DESC, entry.id DESC`,
);

/**
 * The member's completed entries, added up by year, newest first. The year of one within a day of New Year
 * depends on the member's time zone, so those are kept apart for the caller to date.
 */
export const COMPLETED_SUMS = statement(
    "completed-sums",
    `SELECT max(completed_at) AS "completedAt", direction, currency, count(*)::int, sum(amount)::float8 AS amount
    FROM exchange_entries WHERE member_id = $memberId AND completed_at IS NOT NULL
    GROUP BY direction, currency, CASE WHEN to_char(completed_at, 'MM-DD') IN ('12-31', '01-01')
        THEN completed_at ELSE date_trunc('year', completed_at) END
    ORDER BY "completedAt" DESC`,
);

/** Only a member's latest word on another counts, however many times the two have dealt. */
export const isCurrentReference = (reference, subjectId, now) => `${reference}.id = ANY (ARRAY(
    SELECT DISTINCT ON (author_id) id FROM member_references
    WHERE subject_id = ${subjectId} AND shown_at <= ${now} AND NOT is_hidden
    ORDER BY author_id DESC, created_at DESC, id DESC))`;

/** The same for every reader, so that blocking a reference's author does not improve the score. */
export const TRACK_RECORD = statement(
    "track-record",
    `SELECT * FROM (
        SELECT count(DISTINCT exchange_id)::int AS "exchangeCount", count(DISTINCT other_id)::int AS "partnerCount"
        FROM exchange_entries WHERE member_id = $memberId AND completed_at IS NOT NULL
    ) exchanges, (
        SELECT count(*)::int AS "referenceCount", count(*) FILTER (WHERE would_deal_again)::int AS "wouldDealAgainCount"
        FROM member_references reference
        JOIN members author ON author.id = reference.author_id AND author.status = 'active'
        WHERE reference.subject_id = $memberId AND ${isCurrentReference("reference", "$memberId", "$now")}
    ) score`,
);
