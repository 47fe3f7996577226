import { distanceKm, GIVEN_POINT, isListed, notBlocked, pointOf } from "../conditions.js";
import { columnsOf, statement } from "../statement.js";
import { pageOfPosts } from "./feed.js";

const SWAP_FIELDS = ["id", "authorId", "lat", "lng", "offerKeys", "wantKeys", "offerStems"];

const hasKeyNearby = (column, keys) => `keys_in_cell(post.cell, post.${column})
    && ARRAY(SELECT cell || key FROM unnest($cells::text[]) AS cell, unnest(${keys}::text[]) AS key)`;

/**
 * One row with all that a swap's matches are made from: the nearby swaps that offer what it wants or want what
 * it offers, the blocks between their authors, and the matches that its own author has dismissed.
 */
export const MATCH_MAKINGS = statement(
    "match-makings",
    `WITH swap AS MATERIALIZED (
        SELECT ${columnsOf("post", SWAP_FIELDS)},
            (SELECT radius_km FROM members WHERE id = post.author_id) AS "radiusKm"
        FROM posts post
        WHERE post.type = 'swap' AND ${isListed("post")}
            AND (${hasKeyNearby("offer_keys", "$wantKeys")} OR ${hasKeyNearby("want_keys", "$offerKeys")})
            AND ${distanceKm(GIVEN_POINT, pointOf("post"))} <= $radiusKm::float8
            AND post.author_id <> $authorId AND ${notBlocked("$authorId", "post.author_id")}
    )
    SELECT
        (SELECT coalesce(json_agg(swap), '[]') FROM swap) AS swaps,
        (SELECT coalesce(json_agg(ARRAY[blocker_id, blocked_id]), '[]') FROM blocks
            WHERE blocker_id = ANY (ARRAY(SELECT "authorId" FROM swap))
                AND (blocked_id IN (SELECT "authorId" FROM swap)) IS TRUE) AS blocks,
        (SELECT coalesce(json_agg(ARRAY[kind, supplier_post_id::text, receiver_post_id::text]), '[]')
            FROM dismissals WHERE post_id = $id) AS dismissals`,
);

export const POSTS_BY_ID = statement(
    "posts-by-id",
    pageOfPosts("SELECT id, created_at FROM posts WHERE id = ANY ($ids::uuid[])"),
);
