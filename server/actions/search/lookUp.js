import { GEOHASH_LENGTH } from "@goodturn/rules/geohash";
import { forgivingQueryOf, inAreas, queryOf } from "../../trades/search/query.js";

/**
 * Searches some cells with `find({query, areaQuery})`, which gives `{items, …}`. The `looser` readings are tried
 * in turn only when nothing fits as typed, so a near result never crowds out an exact one.
 */
export async function lookUp(text, cells, find, looser = [forgivingQueryOf]) {
    const areas = [...new Set(cells.map((cell) => cell.slice(0, GEOHASH_LENGTH.coarsest)))];
    const run = (query) => find({ query, areaQuery: query && inAreas(query, areas) });

    const asTyped = queryOf(text);
    const exact = { ...(await run(asTyped)), isApproximate: false };
    if (exact.items.length > 0) return exact;

    for (const looserQueryOf of looser) {
        const query = looserQueryOf(text);
        if (!query || query === asTyped) continue;
        const near = await run(query);
        if (near.items.length > 0) return { ...near, isApproximate: true };
    }
    return exact;
}
