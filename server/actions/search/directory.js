import { id } from "@goodturn/rules/fields";
import { cellsAround } from "@goodturn/rules/geohash";
import * as z from "zod";
import { badCursor, pageOf } from "../../db/paging.js";
import { DIRECTORY_PAGE, DIRECTORY_SEARCH } from "../../db/queries/directory.js";
import { isInDirectory, presentCard, truePlaceOf } from "../../presenters/members.js";
import { forgivingQueryOf, gistQueryOf } from "../../trades/search/query.js";
import { lookUp } from "./lookUp.js";

const FIRST_PAGE = "-1_00000000-0000-0000-0000-000000000000";

const cursorSchema = z.tuple([z.coerce.number(), id]);

function readDistanceCursor(cursor) {
    const { success, data } = cursorSchema.safeParse(cursor.split("_"));
    if (!success) throw badCursor();
    return { afterKm: data[0], afterId: data[1] };
}

/** The businesses within the member's radius, nearest first. A home is measured to its stand-in point. */
export function listBusinesses({ db }, member, { q, category, cursor = FIRST_PAGE, limit }) {
    const { id: memberId, radiusKm } = member;
    const centre = truePlaceOf(member);
    const cells = cellsAround(centre, radiusKm);
    const values = { ...centre, ...readDistanceCursor(cursor), memberId, radiusKm, cells, category, limit };

    async function find(queries) {
        const rows = await db.run(q ? DIRECTORY_SEARCH : DIRECTORY_PAGE, { ...values, ...queries });
        const { items, nextCursor } = pageOf(rows, limit, (last) => `${last.km}_${last.id}`);
        return { items: items.map(presentCard), nextCursor };
    }
    return q ? lookUp(q, cells, find, [forgivingQueryOf, gistQueryOf]) : find();
}

/**
 * What a profile save makes of the member's choice, where null is no choice. A value that is only sent back
 * unchanged chooses nothing, and a yes that was said of premises does not hold for a home.
 */
export function directoryChoiceAfter(member, { inDirectory = null, atHome }) {
    if (member.isNewRecord || inDirectory === !isInDirectory(member)) return inDirectory;
    return atHome && !member.atHome && member.directoryChoice ? null : member.directoryChoice;
}
