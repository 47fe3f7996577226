import { countryKeys } from "../countries.js";
import { covers, hasDigit, lengthOf, overlaps } from "../readAddress.js";

/**
 * A candidate is `{place, precision, used, score}`, where `used` holds the phrases that it accounts for.
 * These are the points that each kind of evidence adds to its score.
 */
export const POINTS = {
    tenfoldPopulation: 0.8,
    hintedCountry: 2.5,
    extraWord: 1.5,
    namedRegion: 4,
    namedCountry: 4,
    namedParentTown: 1,
    besidePostcode: 2,
    postcodePrefix: 2,
    postcode: 3,
    street: 3,
    houseNumber: 2,
    ownTown: 1,
    ownPostcode: 1,
    alias: -1.2,
    slip: -2.5,
    strayWord: -2,
    laterWord: -0.4,
    regionName: -5,
    inStreetName: -9,
    kilometre: -0.02,
};

/** Below this, a match is more likely chance than the place that was meant. */
export const LEAST_SCORE = 0.8;

const FILLER = new Set([
    "cedex",
    "city",
    "centre",
    "center",
    "downtown",
    "county",
    "co",
    "near",
    "in",
    "the",
]);

export const byScore = (one, other) => other.score - one.score;

export const isFree = (phrase, used) => !used.some((other) => overlaps(phrase, other));

export const pointsForLength = (phrase) => (lengthOf(phrase) - 1) * POINTS.extraWord;

export const pointsForHint = (query, place) => (place.country === query.country ? POINTS.hintedCountry : 0);

/** Whether the word at this position could be part of a place's name, but nothing in `used` accounts for it. */
export function isUnexplained({ words, streets }, at, used) {
    const word = words[at];
    if (!word || hasDigit(word.text) || FILLER.has(word.text)) return false;
    const isOnStreetLine = streets.some(({ part, last }) => part === word.part && at <= last);
    return !isOnStreetLine && !used.some((phrase) => covers(phrase, { first: at, last: at }));
}

/** Adds the county, region and country that the address names, where they are the candidate's own. */
export function withSurroundings(query, candidate) {
    const { place } = candidate;
    const used = [...candidate.used];
    let { score } = candidate;

    for (const phrase of query.names) {
        const isRegion = place.regionKeys.includes(phrase.key);
        if (!isRegion && !countryKeys(place.country).includes(phrase.key)) continue;
        // Before the town, "de", "in" and "la" are words and not codes.
        const isMisplaced = phrase.key.length <= 3 ? phrase.first < used[0].first : phrase.isInStreet;
        if (isMisplaced || !isFree(phrase, used)) continue;
        used.push(phrase);
        score += (isRegion ? POINTS.namedRegion : POINTS.namedCountry) + pointsForLength(phrase);
    }
    return { ...candidate, used, score };
}
