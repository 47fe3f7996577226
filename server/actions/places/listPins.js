import { coverCircle, indexedCellsOf } from "@goodturn/rules/geohash";
import { MAX_MAP_PINS } from "@goodturn/rules/places";
import { NEWEST_PINS } from "../../db/queries/pins.js";
import { truePlaceOf } from "../../presenters/members.js";

/** Where the posts of a member's feed are. `hasMore` says that older ones were left off. */
export async function listPins({ db, clock }, member, { type }) {
    const centre = truePlaceOf(member);
    const pins = await db.run(NEWEST_PINS, {
        ...centre,
        memberId: member.id,
        radiusKm: member.radiusKm,
        cells: indexedCellsOf(coverCircle(centre, member.radiusKm)),
        type,
        limit: MAX_MAP_PINS + 1,
        now: clock.now(),
    });
    return { items: pins.slice(0, MAX_MAP_PINS), nextCursor: null, hasMore: pins.length > MAX_MAP_PINS };
}
