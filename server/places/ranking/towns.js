import { distanceKm } from "@goodturn/rules/distance";
import { subdivisionsOf } from "../countries.js";
import { reachKm, sizeOf } from "../reach.js";
import {
    byScore,
    isFree,
    isUnexplained,
    LEAST_SCORE,
    POINTS,
    pointsForHint,
    pointsForLength,
    withSurroundings,
} from "./evidence.js";

// Towns are compared in pairs, and an address made of common names matches thousands.
const MAX_TOWNS = 100;
const MAX_LATER_WORDS = 3;
const SMALLER_THAN_ANY_REGION = 10_000;

/** Unread words right beside a name suggest that it is only a piece of some other name. */
function countStrayWords(query, used) {
    const { words, streets } = query;
    const [{ first, last }] = used;
    const { part } = words[first];
    const followsStreet = streets.some(
        (street) =>
            street.part === part &&
            street.last < first &&
            !words.slice(street.last + 1, first).some(({ text }) => /^\d{4,}$/.test(text)),
    );
    if (streets.some((street) => street.part === part && street.first > last)) return 1;
    const sides = followsStreet ? [last + 1] : [first - 1, last + 1];
    return sides.filter((at) => words[at]?.part === part && isUnexplained(query, at, used)).length;
}

/** "Ohio" by itself means the state, and not the village in Illinois. */
function isRegionName(query, { place, used: [{ key }] }) {
    if (sizeOf(place) >= SMALLER_THAN_ANY_REGION || place.regionKeys.includes(key)) return false;
    return subdivisionsOf(query.country ?? place.country).some((region) => region.key === key);
}

/** A French postcode starts with its department's number, which tells namesakes apart with no postal file. */
const hasOwnPostcodePrefix = ({ codes }, place) =>
    codes.some(({ text }) => /^\d{5}$/.test(text) && place.regionKeys.includes(text.slice(0, 2)));

/** Most of Europe writes the town straight after the postcode. A number that starts the address is a house's. */
const followsPostcode = ({ codes }, { first }) =>
    codes.some(
        (code) => code.first > 0 && code.last + 1 === first && /^\d{4,6}$|^\d\d \d{3}$/.test(code.text),
    );

/** A town's name usually stands by itself, and near the end. */
function pointsForContext(query, candidate) {
    const { place, used, doubt } = candidate;
    const strays = countStrayWords(query, used);
    const isUnconfirmed = used.length === 1;
    // Some town somewhere is spelt like almost any word, so doubts count twice abroad and for short names.
    const isLongShot = query.country !== place.country || used[0].key.length <= 3;
    const later = query.words.filter((_, at) => at > used[0].last && isUnexplained(query, at, used));
    return (
        strays * POINTS.strayWord +
        (isUnconfirmed && isLongShot ? strays * POINTS.strayWord + (query.country ? doubt : 0) : 0) +
        (followsPostcode(query, used[0]) ? POINTS.besidePostcode : 0) +
        (hasOwnPostcodePrefix(query, place) ? POINTS.postcodePrefix : 0) +
        Math.min(later.length, MAX_LATER_WORDS) * POINTS.laterWord +
        (isUnconfirmed && isRegionName(query, candidate) ? POINTS.regionName : 0)
    );
}

function weighName(query, { town, phrase, isSlip }) {
    const score =
        Math.log10(sizeOf(town)) * POINTS.tenfoldPopulation +
        pointsForHint(query, town) +
        pointsForLength(phrase);
    const doubt =
        (town.isAlias ? POINTS.alias : 0) +
        (isSlip ? POINTS.slip : 0) +
        (phrase.isInStreet ? POINTS.inStreetName : 0);
    return withSurroundings(query, {
        place: town,
        precision: "town",
        used: [phrase],
        score: score + doubt,
        doubt,
    });
}

/** "Clifton, Bristol" means the Clifton that lies in Bristol, and means it more than Bristol. */
function withParent(candidate, others) {
    const { place, used, doubt } = candidate;
    const parent = others.find(
        (other) =>
            sizeOf(other.place) > sizeOf(place) &&
            isFree(used[0], other.used) &&
            distanceKm(place, other.place) <= reachKm(other.place),
    );
    if (!parent) return candidate;
    const score = parent.score + POINTS.namedParentTown + pointsForLength(used[0]) + doubt;
    return { ...candidate, used: [...used, ...parent.used], score: Math.max(score, candidate.score) };
}

/** Weighs each `{town, phrase, isSlip}`, best first. Weak ones stay, since a postcode may yet confirm them. */
export function rankTowns(query, matches) {
    const named = matches
        .map((match) => weighName(query, match))
        .sort(byScore)
        .slice(0, MAX_TOWNS);
    const likely = named.filter(({ score }) => score >= LEAST_SCORE);
    return named
        .map((candidate) =>
            isFree(candidate.used[0], query.streets) ? withParent(candidate, likely) : candidate,
        )
        .map((candidate) => ({ ...candidate, score: candidate.score + pointsForContext(query, candidate) }))
        .sort(byScore);
}
