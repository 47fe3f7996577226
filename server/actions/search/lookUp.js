import { GEOHASH_LENGTH } from "@goodturn/rules/geohash";
import { inAreas, queryOf } from "../../trades/search/query.js";

/**
 * Searches some cells with `find({query, areaQuery})`, which gives `{items, …}`. Typos are forgiven only when
 * nothing fits as typed, so a near spelling never crowds out an exact one.
 */
export async function lookUp(text, cells, find) {
    const areas = [...new Set(cells.map((cell) => cell.slice(0, GEOHASH_LENGTH.coarsest)))];
    const run = (query) => find({ query, areaQuery: query && inAreas(query, areas) });

    const asTyped = queryOf(text);
    const exact = { ...(await run(asTyped)), isApproximate: false };
    if (exact.items.length > 0) return exact;

    const forgiving = queryOf(text, { forgives: () => true });
    if (forgiving === asTyped) return exact;
    const near = await run(forgiving);
    return { ...near, isApproximate: near.items.length > 0 };
}
