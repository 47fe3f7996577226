import { distanceKm } from "@goodturn/rules/distance";
import { byScore, LEAST_SCORE } from "./evidence.js";

const MAX_CANDIDATES = 5;
const WIDEST_GAP = 3.5;
const SAME_SPOT_KM = { address: 0.2, street: 3, postcode: 1, town: 3 };

export const credible = (...candidates) =>
    candidates
        .flat()
        .filter(({ score }) => score >= LEAST_SCORE)
        .sort(byScore);

const isSameSpot = (one, other) =>
    one.precision === other.precision && distanceKm(one.place, other.place) < SAME_SPOT_KM[one.precision];

/** The best candidate and its real rivals, each spot once. */
export function shortlist(ranked) {
    const chosen = [];
    for (const candidate of ranked) {
        if (chosen.length === MAX_CANDIDATES || candidate.score < ranked[0].score - WIDEST_GAP) break;
        if (!chosen.some((other) => isSameSpot(candidate, other))) chosen.push(candidate);
    }
    return chosen;
}
