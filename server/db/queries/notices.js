import { DEFAULT_NOTIFY_PREFS } from "@goodturn/rules/members";
import { notBlocked } from "../conditions.js";
import { statement } from "../statement.js";

export const toggleIsOn = (member, toggle) =>
    `(('${JSON.stringify(DEFAULT_NOTIFY_PREFS)}'::jsonb || ${member}.notify_prefs) -> ${toggle})::boolean`;

export const RECORD_NOTICES = statement(
    "record-notices",
    `INSERT INTO notices (id, member_id, kind, actor_id, post_id, response_id, details, once_key, is_listed,
        mail_due_at, created_at, expires_at)
    SELECT gen_random_uuid(), "memberId", kind, "actorId", "postId", "responseId", coalesce(details, '{}'),
        "onceKey", "isListed", "mailDueAt", $now, "expiresAt"
    FROM json_to_recordset($notices::json) AS notice ("memberId" uuid, kind text, "actorId" uuid, "postId" uuid,
        "responseId" uuid, details jsonb, "onceKey" text, "isListed" boolean, "mailDueAt" timestamptz,
        "expiresAt" timestamptz, "neededToggle" text)
    WHERE ${notBlocked('"memberId"', '"actorId"')} AND (
        SELECT member.status <> 'deleting' AND ${toggleIsOn("member", '"neededToggle"')} IS NOT FALSE
        FROM members member WHERE member.id = "memberId"
    )
    ON CONFLICT DO NOTHING
    RETURNING member_id AS "memberId", is_listed AS "isListed", mail_due_at IS NOT NULL AS "isMailed"`,
);

/**
 * The notices that a member sees in Updates, given aliases for the notice and its joined actor and post.
 * A post's title is shown only to those who could open the post, or a chat about it.
 */
export const isShown = (notice, { memberId, isModerator, now }) => `
    ${notice}.member_id = ${memberId} AND ${notice}.is_listed AND ${notice}.expires_at > ${now}
    AND actor.status IS DISTINCT FROM 'deleting' AND ${notBlocked(memberId, "actor.id")}
    AND post.author_status IS DISTINCT FROM 'deleting' AND ${notBlocked(memberId, "post.author_id")}
    AND (post.id IS NULL OR ${notice}.response_id IS NOT NULL OR (NOT post.is_deleted AND (
        post.author_id = ${memberId} OR ${isModerator} OR (NOT post.is_hidden AND post.author_status = 'active')
    )))`;

// The bell reads "99+" from here on.
const MAX_COUNTED = 100;

export const COUNT_UNREAD_NOTICES = statement(
    "count-unread-notices",
    `SELECT count(*)::int AS count FROM (
        SELECT FROM notices notice
        LEFT JOIN members actor ON actor.id = notice.actor_id
        LEFT JOIN posts post ON post.id = notice.post_id
        WHERE NOT notice.is_read
            AND ${isShown("notice", { memberId: "$memberId", isModerator: "$isModerator", now: "$now" })}
        LIMIT ${MAX_COUNTED}
    ) unread`,
);

/** Takes due mail for one worker by moving its time on. Newest first, so no backlog delays an urgent one. */
export const CLAIM_DUE_MAIL = statement(
    "claim-due-mail",
    `UPDATE notices SET mail_due_at = $claimedUntil
    WHERE id = ANY (ARRAY(
        SELECT id FROM notices WHERE mail_due_at <= $now
        ORDER BY mail_due_at DESC LIMIT $limit::int FOR NO KEY UPDATE SKIP LOCKED
    ))
    RETURNING id`,
);
