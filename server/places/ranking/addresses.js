import { distanceKm } from "@goodturn/rules/distance";
import { cellsAround } from "@goodturn/rules/geohash";
import { reachKm, sizeOf } from "../reach.js";
import { lengthOf } from "../readAddress.js";
import { nameKey, postcodeKey } from "../words.js";
import { isFree, isUnexplained, POINTS, pointsForHint, pointsForLength } from "./evidence.js";

const POSTCODE_REACH_KM = 8;
const SEARCH_CELL_LENGTH = 4;
const AREAS_SEARCHED = 4;
// An address in a city often bears its district's name, where one in a village bears the village's.
const CITY = 50_000;

const areaReachKm = ({ place, precision }) => (precision === "town" ? reachKm(place) : POSTCODE_REACH_KM);

const isBeside = (number, street) => number.last + 1 === street.first || street.last + 1 === number.first;

/** Every `{street, number?}` that the address could mean. */
export const streetReadings = ({ names, numbers }) =>
    names.flatMap((street) => [
        { street },
        ...numbers.filter((number) => isBeside(number, street)).map((number) => ({ street, number })),
    ]);

/** The geohash prefixes to look for the street in, so that a country's other Main Streets are never read. */
export function cellsToSearch(areas) {
    const cells = areas
        .slice(0, AREAS_SEARCHED)
        .flatMap((area) => cellsAround(area.place, areaReachKm(area), SEARCH_CELL_LENGTH));
    return [...new Set(cells)];
}

/** Whether the row says that it belongs to a neighbour of the town or postcode that was typed. */
function liesElsewhere(place, { place: area, precision }) {
    if (precision === "postcode")
        return place.postcode !== "" && !postcodeKey(place.postcode).startsWith(area.key);
    return place.town !== "" && sizeOf(area) < CITY && place.nearestTown !== area.name;
}

function weighAddress(query, areas, place, { street, number, isSlip }) {
    const used = number ? [street, number] : [street];
    const typed = (phrases, key) => phrases.find((phrase) => phrase.key === key && isFree(phrase, used));
    const ownTown = typed(query.names, nameKey(place.town || place.nearestTown));
    const ownPostcode = typed(query.codes, postcodeKey(place.postcode));
    const own = [ownTown, ownPostcode].filter(Boolean);

    const others = areas.filter((area) => isFree(area.used[0], used));
    const area = others.find(
        (other) =>
            distanceKm(place, other.place) <= areaReachKm(other) &&
            (own.length > 0 || !liesElsewhere(place, other)),
    );
    const namesAnArea =
        others.length > 0 || query.words.some((_, at) => at > street.last && isUnexplained(query, at, used));
    if (!area && own.length === 0 && namesAnArea) return null;

    const base = area
        ? area.score + distanceKm(place, area.place) * POINTS.kilometre
        : pointsForHint(query, place);
    const score =
        base +
        POINTS.street +
        (isSlip ? POINTS.slip : 0) +
        pointsForLength(street) +
        (number ? POINTS.houseNumber * lengthOf(number) : 0) +
        (ownTown ? POINTS.ownTown * (place.town ? 1 : 0.5) : 0) +
        (ownPostcode ? POINTS.ownPostcode : 0);
    return {
        // The nearest centre to a house on a city's edge is often the next town's.
        place: { ...place, nearestTown: area?.place.name || area?.place.town || place.nearestTown },
        precision: number ? "address" : "street",
        used: [...used, ...own, ...(area?.used ?? [])],
        score,
    };
}

/** Weighs the gazetteer's houses and streets against `areas`, the towns and postcodes that the address names. */
export const rankAddresses = (query, readings, addresses, areas) =>
    addresses.map((place) => weighAddress(query, areas, place, readings[place.reading])).filter(Boolean);
