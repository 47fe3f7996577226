import { GEOHASH_LENGTH, indexedCellsOf } from "@goodturn/rules/geohash";
import { cursorAt, readCursor } from "../../db/paging.js";
import { FEED_PAGE } from "../../db/queries/feed.js";
import { truePlaceOf } from "../../presenters/members.js";

const FIRST_PAGE = { time: "infinity", id: "ffffffff-ffff-ffff-ffff-ffffffffffff" };

/** A page of the listed posts inside some geohash bounds, as JSON text. */
export async function readFeed({ db, clock }, member, { geohash, type, withinRadius, cursor, limit }) {
    const before = cursor ? readCursor(cursor) : FIRST_PAGE;
    const isFinerThanIndex = geohash.some((prefix) => prefix.length > GEOHASH_LENGTH.indexed);

    const [{ items, lastTime, lastId }] = await db.run(FEED_PAGE, {
        ...truePlaceOf(member),
        memberId: member.id,
        radiusKm: withinRadius ? member.radiusKm : null,
        cells: indexedCellsOf(geohash),
        prefixes: isFinerThanIndex ? geohash : null,
        type,
        beforeTime: before.time,
        beforeId: before.id,
        limit,
        now: clock.now(),
    });
    return `{"items":[${items}],"nextCursor":${JSON.stringify(lastId && cursorAt(lastTime, lastId))}}`;
}
