import { isListed } from "../conditions.js";
import { statement } from "../statement.js";
import { IS_IN_FEED, IS_PAST_CURSOR, pageOfPosts } from "./feed.js";
import { NEIGHBOURS_IN_EARSHOT } from "./neighbourhood.js";

// At most this many of the newest posts are read one by one before the term index is asked.
const MAX_SKIMMED = 1500;
export const MAX_INDEX_HITS = 2000;

const NEWEST_FIRST = "ORDER BY created_at DESC, id DESC";

/** The first fitting posts of a span of time, found by reading them newest first. */
const skim = (span) => `
    SELECT * FROM (
        SELECT newest.* FROM unnest($cells::text[]) AS cover (cell) CROSS JOIN LATERAL (
            SELECT id, created_at FROM posts post WHERE post.cell = cover.cell AND ${span} AND ${IS_IN_FEED}
            ${NEWEST_FIRST} OFFSET 0
        ) newest
        ${NEWEST_FIRST} OFFSET 0
    ) recent
    WHERE (SELECT search_terms @@ $query::tsquery FROM posts WHERE id = recent.id)
    ${NEWEST_FIRST} LIMIT $limit::int + 1`;

/**
 * One plan has to suit every word. The term index is quick for a rare one, but would fetch every post with a
 * common one. So the newest posts are skimmed first, back to a horizon, and the index is asked for older ones
 * only if that does not fill the page. If the index then has too many, the word is common after all, and the
 * skim goes on. Each OFFSET 0 keeps the planner to the index that is meant.
 */
export const SEARCH_PAGE = statement(
    "search-page",
    pageOfPosts(`
        WITH horizon AS MATERIALIZED (
            SELECT coalesce(max((
                SELECT created_at FROM posts post
                WHERE post.cell = cover.cell AND ${IS_PAST_CURSOR} AND ${isListed("post")}
                ${NEWEST_FIRST} OFFSET ${MAX_SKIMMED} / cardinality($cells::text[]) LIMIT 1
            )), '-infinity') AS time
            FROM unnest($cells::text[]) AS cover (cell)
        ), skimmed AS MATERIALIZED (${skim("post.created_at > (TABLE horizon)")}),
        hits AS MATERIALIZED (
            SELECT id, created_at, post.cell = ANY ($cells::text[]) AND ${IS_IN_FEED} AS is_in_feed FROM (
                SELECT * FROM posts
                WHERE stage = 'open' AND terms_in_area(cell, search_terms) @@ $areaQuery::tsquery OFFSET 0
            ) post
            WHERE (SELECT count(*) FROM skimmed) <= $limit::int AND isfinite((TABLE horizon))
            LIMIT ${MAX_INDEX_HITS}
        ), is_common AS (SELECT count(*) = ${MAX_INDEX_HITS} FROM hits)
        TABLE skimmed
        UNION ALL
        SELECT id, created_at FROM hits
        WHERE NOT (TABLE is_common) AND is_in_feed AND created_at <= (TABLE horizon)
        UNION ALL
        SELECT * FROM (${skim("post.created_at <= (TABLE horizon)")}) older WHERE (TABLE is_common)
        ${NEWEST_FIRST} LIMIT $limit::int + 1`),
);

export const OPEN_POSTS_BY_AUTHOR = statement(
    "open-posts-by-author",
    pageOfPosts(`
        SELECT id, created_at FROM posts post
        WHERE post.author_id = $authorId AND ${IS_PAST_CURSOR} AND ${isListed("post")}
        ${NEWEST_FIRST} LIMIT $limit::int + 1`),
);

export const SEARCHERS_TO_TELL = statement(
    "searchers-to-tell",
    `${NEIGHBOURS_IN_EARSHOT} AND member.id = ANY (ARRAY(
        SELECT saved.member_id FROM saved_searches saved, posts post
        WHERE post.id = $postId AND post.search_terms @@ saved.standing_query
            AND (saved.type IS NULL OR saved.type = post.type) AND saved.created_at <= post.created_at
    ))`,
);
