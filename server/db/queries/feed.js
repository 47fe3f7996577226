import { CARD_FIELDS } from "../../presenters/members.js";
import { LISTED_POST_FIELDS } from "../../presenters/posts.js";
import { distanceKm, GIVEN_POINT, isListed, notBlocked, pointOf } from "../conditions.js";
import { MEMBER_ATTRIBUTES } from "../models/members.js";
import { POST_ATTRIBUTES } from "../models/posts.js";
import { jsonColumnsOf, jsonRow, statement } from "../statement.js";

const AUTHOR_OF_POST = `SELECT ${jsonColumnsOf("author", CARD_FIELDS, MEMBER_ATTRIBUTES)}
    FROM members author WHERE author.id = post.author_id`;

const POST_OF_PAGE = `SELECT ${jsonColumnsOf("post", LISTED_POST_FIELDS, POST_ATTRIBUTES)},
        post.stage AS state, ${jsonRow(AUTHOR_OF_POST)} AS author
    FROM posts post WHERE post.id = page.id`;

/**
 * Turns `found`, a query for the id and created_at of up to `$limit + 1` listed posts, into one row that
 * holds the page as JSON. PostgreSQL writes it several times faster than models can be built from rows.
 */
export const pageOfPosts = (found) => `
    WITH found AS (${found}),
    page AS (SELECT * FROM found ORDER BY created_at DESC, id DESC LIMIT $limit::int)
    SELECT
        array_to_string(ARRAY(
            SELECT ${jsonRow(POST_OF_PAGE)} FROM page ORDER BY created_at DESC, id DESC
        ), ',') AS items,
        last.created_at AS "lastTime",
        last.id AS "lastId"
    FROM (SELECT count(*) > $limit::int AS has_more FROM found) size
    LEFT JOIN (SELECT * FROM page ORDER BY created_at, id LIMIT 1) last ON size.has_more`;

export const IS_PAST_CURSOR = "(post.created_at, post.id) < ($beforeTime::timestamptz, $beforeId::uuid)";

/** All that a feed request asks of a `post`, apart from its cell. */
export const IS_IN_FEED = `${IS_PAST_CURSOR}
    AND ${isListed("post")}
    AND ($type::text IS NULL OR post.type = $type)
    AND ($prefixes::text[] IS NULL OR post.geohash ^@ ANY ($prefixes))
    AND ($radiusKm::float8 IS NULL OR ${distanceKm(GIVEN_POINT, pointOf("post"))} <= $radiusKm)
    AND ${notBlocked("$memberId", "post.author_id")}`;

const newestIn = (cell, since) => `
    SELECT post.id, post.created_at FROM posts post
    WHERE post.cell = ${cell} AND post.created_at >= ${since} AND ${IS_IN_FEED}
    ORDER BY post.created_at DESC, post.id DESC LIMIT $limit::int + 1`;

/**
 * Reads only the newest few of each cell from the index, so a page costs the same however many posts exist.
 * When the first cell fills the page by itself, the others are read no further back than its last post.
 */
export const FEED_PAGE = statement(
    "feed-page",
    pageOfPosts(`
        WITH first_cell AS (${newestIn("($cells::text[])[1]", "'-infinity'")}),
        cut_off AS (SELECT min(created_at) AS time FROM first_cell HAVING count(*) > $limit::int)
        SELECT * FROM first_cell
        UNION ALL
        SELECT newest.* FROM unnest(($cells::text[])[2:]) AS cover (cell)
        CROSS JOIN LATERAL (${newestIn("cover.cell", "coalesce((SELECT time FROM cut_off), '-infinity')")}) newest
        ORDER BY created_at DESC, id DESC LIMIT $limit::int + 1`),
);
