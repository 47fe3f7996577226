import { cellsAround } from "@goodturn/rules/geohash";
import { pick } from "@goodturn/rules/pick";
import { MATCH_MAKINGS } from "../../db/queries/matches.js";
import { arrangeMatches } from "../../trades/arrange.js";
import { readSwap } from "../../trades/fit.js";

/**
 * Every match of an open swap, best first, with `own`, the swap as it was compared. Distances run between the
 * posts' public points, so no match depends on where a home really is.
 */
export async function findMatches({ db, clock }, { post, author, radiusKm = author.radiusKm }, transaction) {
    const own = {
        ...pick(post, ["id", "authorId", "lat", "lng"]),
        radiusKm: author.radiusKm,
        ...readSwap(post),
    };
    const values = { ...own, radiusKm, cells: cellsAround(own, radiusKm), now: clock.now() };
    const [{ swaps, blocks, dismissals }] = await db.run(MATCH_MAKINGS, values, transaction);

    const blocked = new Set(blocks.flatMap(([one, other]) => [`${one},${other}`, `${other},${one}`]));
    const dismissed = new Set(dismissals.map(String));
    const isWelcome = ({ kind, supplier, receiver }) =>
        !blocked.has(`${supplier.authorId},${receiver.authorId}`) &&
        !dismissed.has(`${kind},${supplier.id},${receiver.id}`);

    return { own, matches: arrangeMatches(own, swaps).filter(isWelcome) };
}

/** The ids of the others' posts, first the one that supplies the author's want. */
export const postIdsOf = ({ kind, supplier, receiver }) =>
    kind === "ring" ? [supplier.id, receiver.id] : [supplier.id];

export const isMatchNamed = (match, { kind, postIds }) =>
    match.kind === kind && String(postIdsOf(match)) === String(postIds);
