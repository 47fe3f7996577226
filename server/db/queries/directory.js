import { CARD_FIELDS } from "../../presenters/members.js";
import { distanceKm, GIVEN_POINT, notBlocked, pointOf } from "../conditions.js";
import { columnsOf, statement } from "../statement.js";

// The predicate of the directory's index, and the SQL for `isInDirectory`.
const IS_IN_DIRECTORY = "status = 'active' AND coalesce(directory_choice, NOT at_home)";

/** The cards of the nearest `candidates`. OFFSET 0 has each distance worked out only once. */
const nearestOf = (candidates) => `
    SELECT card.*, nearest.km FROM (
        SELECT * FROM (
            SELECT id, ${distanceKm(GIVEN_POINT, pointOf("business"))} AS km FROM (${candidates}) business
            WHERE ${IS_IN_DIRECTORY} AND cell = ANY ($cells::text[])
                AND ($category::text IS NULL OR category = $category)
            OFFSET 0
        ) business
        WHERE km <= $radiusKm::float8 AND (km, id) > ($afterKm::float8, $afterId::uuid)
            AND id <> $memberId AND ${notBlocked("$memberId", "business.id")}
        ORDER BY km, id LIMIT $limit::int + 1
    ) nearest
    CROSS JOIN LATERAL (
        SELECT ${columnsOf("member", CARD_FIELDS)} FROM members member WHERE id = nearest.id OFFSET 0
    ) card
    ORDER BY nearest.km, nearest.id`;

export const DIRECTORY_PAGE = statement("directory-page", nearestOf("TABLE members"));

export const DIRECTORY_SEARCH = statement(
    "directory-search",
    nearestOf(
        "SELECT * FROM members WHERE terms_in_area(cell, search_terms) @@ $areaQuery::tsquery OFFSET 0",
    ),
);
