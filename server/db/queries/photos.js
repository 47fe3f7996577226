import { notBlocked } from "../conditions.js";
import { statement } from "../statement.js";

// Every place that can refer to `photo`. Both who may see it and whether it is kept are read from these.
const PROFILE = "SELECT FROM members profile WHERE profile.id = photo.owner_id AND photo_url = photo.url";
const POSTS = "SELECT FROM posts post WHERE photo_urls <> '{}' AND photo_urls @> ARRAY[photo.url]";
const MESSAGES = "SELECT FROM messages message WHERE kind = 'photo' AND body = photo.url";
const REPORTS = `SELECT FROM reports report WHERE photo.owner_id IN (subject_id, reporter_id) AND (
    evidence -> 'photoUrls' ? photo.url OR evidence ->> 'photoUrl' = photo.url
    OR report.messages @> jsonb_build_array(jsonb_build_object('kind', 'photo', 'body', photo.url)))`;

const MAY_SEE_POST = `((NOT post.is_hidden AND post.author_status = 'active') OR $isModerator
    OR EXISTS (SELECT FROM responses WHERE post_id = post.id AND responder_id = $viewerId))`;

const IS_IN_CHAT = `(SELECT $viewerId IN (author_id, responder_id)
    FROM conversations WHERE id = message.conversation_id)`;

export const VISIBLE_PHOTO = statement(
    "visible-photo",
    `SELECT photo.id FROM photos photo LEFT JOIN members owner ON owner.id = photo.owner_id
    WHERE photo.id = $id AND (
        photo.owner_id = $viewerId
        OR ($hasProfile AND owner.status <> 'deleting' AND ${notBlocked("$viewerId", "owner.id")} AND (
            EXISTS (${PROFILE}) OR EXISTS (${POSTS} AND ${MAY_SEE_POST}) OR EXISTS (${MESSAGES} AND ${IS_IN_CHAT})
        ))
        OR ($isModerator AND (EXISTS (${REPORTS} AND state = 'open') OR EXISTS (${POSTS} AND post.is_hidden)))
    )`,
);

/**
 * Disowns the due photos that nothing refers to, and puts off the rest. One that is being attached is
 * either locked, and skipped, or has just had `kept_until` moved, which the lock here reads afresh.
 */
export const REVIEW_DUE_PHOTOS = statement(
    "review-due-photos",
    `UPDATE photos photo SET
        kept_until = $nextReview,
        owner_id = CASE
            WHEN EXISTS (${PROFILE}) OR EXISTS (${POSTS}) OR EXISTS (${MESSAGES}) OR EXISTS (${REPORTS})
            THEN owner_id
        END
    WHERE id = ANY (ARRAY(
        SELECT id FROM photos WHERE owner_id IS NOT NULL AND kept_until <= $now
        ORDER BY kept_until LIMIT $limit::int FOR UPDATE SKIP LOCKED
    ))
    RETURNING id`,
);
