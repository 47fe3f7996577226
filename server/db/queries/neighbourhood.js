import { distanceKm, GIVEN_POINT, isListed, notBlocked, pointOf } from "../conditions.js";
import { statement } from "../statement.js";
import { toggleIsOn } from "./notices.js";

const OWN_POINT = { lat: "member.true_lat", lng: "member.true_lng" };

/** The members who have a point within their own radius, want to hear of it, and have not heard too much. */
export const NEIGHBOURS_IN_EARSHOT = `
    SELECT member.id FROM members member
    WHERE member.cell = ANY ($cells::text[]) AND member.status = 'active' AND member.id <> $authorId
        AND ${distanceKm(OWN_POINT, GIVEN_POINT)} <= member.radius_km
        AND ${toggleIsOn("member", "$toggle::text")}
        AND (
            SELECT count(*) FROM notices WHERE member_id = member.id AND created_at > $since AND kind = $kind
        ) < $maxNotices::int`;

export const NEIGHBOURS_TO_TELL = statement("neighbours-to-tell", NEIGHBOURS_IN_EARSHOT);

export const DIGEST_READERS_BY_ZONE = statement(
    "digest-readers-by-zone",
    `SELECT time_zone AS "timeZone", array_agg(id) AS "memberIds" FROM members member
    WHERE status = 'active' AND ${toggleIsOn("member", "'digest'")} GROUP BY time_zone`,
);

/** The newest of the neighbours' listed posts since some time, each with the count of them all. */
export const NEW_POSTS_NEARBY = statement(
    "new-posts-nearby",
    `SELECT post.id, count(*) OVER ()::int AS total FROM posts post
    WHERE post.cell = ANY ($cells::text[]) AND post.created_at > $since AND ${isListed("post")}
        AND ${distanceKm(GIVEN_POINT, pointOf("post"))} <= $radiusKm::float8
        AND post.author_id <> $memberId AND ${notBlocked("$memberId", "post.author_id")}
    ORDER BY post.created_at DESC, post.id DESC LIMIT $limit::int`,
);
