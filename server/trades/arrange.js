import { distanceKm } from "@goodturn/rules/distance";
import { MATCH_KINDS } from "@goodturn/rules/matches";
import { groupBy } from "../groupBy.js";
import { fitOf, sharedWordCount } from "./fit.js";

// A swap here is `{id, authorId, lat, lng, radiusKm}` with the keys and stems that `readSwap` gives it.
// In a match, the `supplier` meets my want and the `receiver` takes my offer. Outside a ring they are one.

/** Three strangers must all be willing to travel, so a ring keeps to the smaller radius of each pair. */
const areInReach = (one, other) => distanceKm(one, other) <= Math.min(one.radiusKm, other.radiusKm);

function pairWith(own, supplier) {
    const fitBack = fitOf(own, supplier);
    return {
        kind: fitBack > 0 ? "two-way" : "one-way",
        supplier,
        receiver: supplier,
        fit: fitOf(supplier, own),
        otherFit: fitBack,
        sharedWords: sharedWordCount(supplier, own),
        km: distanceKm(own, supplier),
    };
}

function ringsThrough(own, pairs, others) {
    const inReach = pairs.filter(({ supplier }) => areInReach(own, supplier));
    const pairsWanting = groupBy(inReach, ({ supplier }) => supplier.wantKeys);
    const receivers = others.filter((other) => fitOf(own, other) > 0 && areInReach(own, other));

    return receivers.flatMap((receiver) => {
        const closers = new Set(receiver.offerKeys.flatMap((key) => pairsWanting.get(key) ?? []));
        const [firstFit, firstKm] = [fitOf(own, receiver), distanceKm(own, receiver)];
        return [...closers]
            .filter(
                ({ supplier }) => supplier.authorId !== receiver.authorId && areInReach(receiver, supplier),
            )
            .map((pair) => ({
                ...pair,
                kind: "ring",
                receiver,
                otherFit: Math.min(firstFit, fitOf(receiver, pair.supplier)),
                km: pair.km + firstKm,
            }));
    });
}

const compareIds = (one, other) => Number(one.id > other.id) - Number(one.id < other.id);

const bestFirst = (a, b) =>
    MATCH_KINDS.indexOf(a.kind) - MATCH_KINDS.indexOf(b.kind) ||
    b.fit - a.fit ||
    b.otherFit - a.otherFit ||
    b.sharedWords - a.sharedWords ||
    a.km - b.km ||
    compareIds(a.supplier, b.supplier) ||
    compareIds(a.receiver, b.receiver);

/** Every match for one swap among other members' swaps, best first. */
export function arrangeMatches(own, others) {
    const pairs = others.filter((other) => fitOf(other, own) > 0).map((supplier) => pairWith(own, supplier));
    return [...pairs, ...ringsThrough(own, pairs, others)].sort(bestFirst);
}
