import { TOWNS_CREDIT } from "@goodturn/rules/places";
import { addressLines, countryName } from "../places/countries.js";

function labelOf({ place }, hasNamesake) {
    const town = place.name ?? (place.town || place.nearestTown);
    const around = [hasNamesake && place.county, place.region, countryName(place.country)];
    return [...addressLines({ ...place, town }), ...around.filter((name) => name !== town)]
        .filter(Boolean)
        .join(", ");
}

/** Towns that would read the same are told apart by their counties. */
export const presentCandidates = (candidates) =>
    candidates.map((candidate) => {
        const hasNamesake = candidates.some(
            (other) => other !== candidate && labelOf(other) === labelOf(candidate),
        );
        const { place, precision } = candidate;
        return { lat: place.lat, lng: place.lng, label: labelOf(candidate, hasNamesake), precision };
    });

const USUAL_STREETS_CREDIT = "Streets from OpenAddresses or © OpenStreetMap contributors.";

/** Open data asks for a credit wherever it is shown. Only the operator knows the origin of what they imported. */
export function creditFor(items, { PLACES_CREDIT }) {
    const hasStreets = items.some(({ precision }) => precision === "address" || precision === "street");
    return [TOWNS_CREDIT, PLACES_CREDIT ?? (hasStreets && USUAL_STREETS_CREDIT)].filter(Boolean).join(" ");
}
