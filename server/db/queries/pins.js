import { distanceKm, GIVEN_POINT, isListed, notBlocked, pointOf } from "../conditions.js";
import { statement } from "../statement.js";

/** The feed's posts, but only the columns that the feed's index holds, so that no row has to be read. */
export const NEWEST_PINS = statement(
    "newest-pins",
    `SELECT id, type, lat, lng, expires_at AS "expiresAt" FROM unnest($cells::text[]) AS cover (cell)
    CROSS JOIN LATERAL (
        SELECT id, type, lat, lng, expires_at, created_at FROM posts post
        WHERE post.cell = cover.cell
            AND ${isListed("post")}
            AND ($type::text IS NULL OR post.type = $type)
            AND ${distanceKm(GIVEN_POINT, pointOf("post"))} <= $radiusKm::float8
            AND ${notBlocked("$memberId", "post.author_id")}
        ORDER BY created_at DESC, id DESC LIMIT $limit::int
    ) newest
    ORDER BY created_at DESC, id DESC LIMIT $limit::int`,
);
