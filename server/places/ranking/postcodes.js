import { distanceKm } from "@goodturn/rules/distance";
import { reachKm, sizeOf } from "../reach.js";
import { covers, lengthOf } from "../readAddress.js";
import { isFree, LEAST_SCORE, POINTS, pointsForHint, withSurroundings } from "./evidence.js";

// A postcode's point may lie this far outside the town that it serves.
const POSTAL_REACH_KM = 6;
// A town under this size is a closer fix than a postcode that it shares with others.
const SMALL_TOWN = 20_000;
const POINTS_PER_CHARACTER = 0.2;

/** A number by itself may be a house number, and is a postcode in many countries at once. */
function canStandAlone(query, towns, { place, used: [phrase, ...surroundings] }) {
    const isAtHome = place.country === query.country || surroundings.length > 0;
    const isWhole = lengthOf(phrase) === query.words.length;
    if (/\D/.test(phrase.key)) return isWhole || phrase.key.length >= 5 || (isAtHome && phrase.first > 0);
    if (!isAtHome && (query.country || towns[0]?.score >= LEAST_SCORE)) return false;
    if (isWhole) return true;
    const isLeading = phrase.first === 0 && surroundings[0]?.first !== phrase.last + 1;
    return !isLeading && phrase.key.length >= (isAtHome ? 4 : 5);
}

/** A small town's ZIP code takes in the countryside around it, while its businesses gather in the town. */
function drawnTowards(town, place) {
    if (place.country !== "US" || !town.population || town.population >= SMALL_TOWN) return place;
    return { ...place, lat: (place.lat + town.lat) / 2, lng: (place.lng + town.lng) / 2 };
}

function weighPostcode(query, towns, { postcode: place, phrase, isShared }) {
    const isFreeName = (name) => !name.isInStreet && isFree(name, [phrase]);
    const ownName = query.names.find((name) => name.key === place.townKey && isFreeName(name));
    const town = towns.find(
        (other) =>
            isFreeName(other.used[0]) &&
            distanceKm(place, other.place) <= reachKm(other.place) + POSTAL_REACH_KM,
    );
    const { part } = query.words[phrase.first];
    const isBeforeStreet = query.streets.some((street) => street.part === part && street.last >= phrase.last);
    const points =
        POINTS.postcode +
        place.key.length * POINTS_PER_CHARACTER +
        (ownName ? POINTS.ownTown : 0) +
        (isBeforeStreet ? POINTS.inStreetName : 0);

    const alone = withSurroundings(query, {
        place,
        precision: "postcode",
        used: ownName ? [phrase, ownName] : [phrase],
        score: points + pointsForHint(query, place),
    });
    if (!town) return ownName || canStandAlone(query, towns, alone) ? alone : null;
    if (isShared && !ownName && sizeOf(town.place) < SMALL_TOWN) return null;

    const score =
        Math.max(town.score, LEAST_SCORE) + points + distanceKm(place, town.place) * POINTS.kilometre;
    return {
        ...alone,
        place: drawnTowards(town.place, place),
        used: [...alone.used, ...town.used],
        score: Math.max(score, alone.score),
    };
}

/** Of the places that share a postcode, the one that was typed is the one meant. */
function withoutUntypedSiblings({ names }, rows) {
    const typed = rows.filter((row) =>
        names.some(({ key, isInStreet }) => key === row.townKey && !isInStreet),
    );
    return rows.filter((row) => typed.includes(row) || !typed.some(({ country }) => country === row.country));
}

function rowsFor({ key, wider }, postcodes) {
    const exact = postcodes.filter((row) => row.key === key);
    if (exact.length > 0) return exact;
    return postcodes.filter(
        (row) => row.key === wider.key && (wider.countries?.includes(row.country) ?? true),
    );
}

/** Whether one candidate is a whole postcode, such as "BS7 8AE", and the other only its first part. */
const narrows = (one, other) =>
    one.place.key.length > other.place.key.length &&
    one.place.country === other.place.country &&
    covers(one.used[0], other.used[0]);

/** Weighs the gazetteer's rows for the address's possible postcodes against the towns that it names. */
export function rankPostcodes(query, postcodes, towns) {
    const candidates = query.codes.flatMap((phrase) => {
        const rows = withoutUntypedSiblings(query, rowsFor(phrase, postcodes));
        return rows.flatMap((postcode) => {
            const isShared = rows.some((other) => other !== postcode && other.country === postcode.country);
            return weighPostcode(query, towns, { postcode, phrase, isShared }) ?? [];
        });
    });
    return candidates.filter((candidate) => !candidates.some((other) => narrows(other, candidate)));
}
