import { GEOHASH_LENGTH, indexedCellsOf } from "@goodturn/rules/geohash";
import { cursorAt, readCursor } from "../../db/paging.js";
import { FEED_PAGE } from "../../db/queries/feed.js";
import { truePlaceOf } from "../../presenters/members.js";

const FIRST_PAGE = { time: "infinity", id: "ffffffff-ffff-ffff-ffff-ffffffffffff" };

export function pageValues({ clock }, { cursor, limit }) {
    const before = cursor ? readCursor(cursor) : FIRST_PAGE;
    return { beforeTime: before.time, beforeId: before.id, limit, now: clock.now() };
}

export function feedValues(context, member, { geohash, type, withinRadius, ...page }) {
    const isFinerThanIndex = geohash.some((prefix) => prefix.length > GEOHASH_LENGTH.indexed);
    // The member's own cell goes first, as the likeliest to fill the page.
    const isOwnCell = (cell) => member.geohash.startsWith(cell);
    return {
        ...truePlaceOf(member),
        ...pageValues(context, page),
        memberId: member.id,
        radiusKm: withinRadius ? member.radiusKm : null,
        cells: indexedCellsOf(geohash).sort((one, other) => isOwnCell(other) - isOwnCell(one)),
        prefixes: isFinerThanIndex ? geohash : null,
        type,
    };
}

/** The reply for a row of `pageOfPosts`, whose items are JSON already. */
export function pageJson({ items, lastTime, lastId, ...remarks }) {
    const rest = JSON.stringify({ nextCursor: lastId && cursorAt(lastTime, lastId), ...remarks });
    return `{"items":[${items}],${rest.slice(1)}`;
}

/** A page of the listed posts inside some geohash bounds, as JSON text. */
export async function readFeed(context, member, query) {
    const [page] = await context.db.run(FEED_PAGE, feedValues(context, member, query));
    return pageJson(page);
}
