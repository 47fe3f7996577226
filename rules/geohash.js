import ngeohash from "ngeohash";
import { EARTH_RADIUS_KM, toDegrees, toRadians, wrapLongitude } from "./distance.js";

export const GEOHASH_LENGTH = { coarsest: 4, indexed: 5, home: 6, stored: 9 };
export const MAX_PREFIXES = 32;
export const GEOHASH_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz";

// About 10 cm, so that rounding cannot drop a point that lies on the circle and on a cell's edge.
const MARGIN_DEGREES = 1e-6;

// Cells narrow towards the poles, where one circle would touch tens of thousands. No town lies beyond 83°.
const HIGHEST_COVERED_LATITUDE = 85;

export const geohashOf = ({ lat, lng }, length = GEOHASH_LENGTH.stored) => ngeohash.encode(lat, lng, length);

/** The point that neighbours may know: premises exactly, and a home as the centre of its cell. */
export function publicPoint({ lat, lng, atHome }) {
    if (!atHome) return { lat, lng };
    const { latitude, longitude } = ngeohash.decode(geohashOf({ lat, lng }, GEOHASH_LENGTH.home));
    return { lat: latitude, lng: longitude };
}

/** The centres of the cells, each `size` degrees across, that touch the span from `low` to `high`. */
function cellCentres(low, high, size) {
    const first = Math.floor((low - MARGIN_DEGREES) / size);
    const last = Math.floor((high + MARGIN_DEGREES) / size);
    return Array.from({ length: last - first + 1 }, (_, step) => (first + step + 0.5) * size);
}

/** Every cell of one length that the circle's bounding box touches, across the date line too. */
export function cellsAround(centre, radiusKm, length = GEOHASH_LENGTH.indexed) {
    const [south, west, north, east] = ngeohash.decode_bbox(geohashOf(centre, length));
    const angle = radiusKm / EARTH_RADIUS_KM;
    const latReach = toDegrees(angle);
    const latitude = Math.min(Math.abs(centre.lat), HIGHEST_COVERED_LATITUDE);
    const lngReach = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(latitude))));

    const rows = cellCentres(centre.lat - latReach, centre.lat + latReach, north - south);
    const columns = cellCentres(centre.lng - lngReach, centre.lng + lngReach, east - west);
    const cells = rows.flatMap((lat) =>
        columns.map((lng) => geohashOf({ lat, lng: wrapLongitude(lng) }, length)),
    );
    return [...new Set(cells)];
}

/** The prefixes that one feed request names. */
export function coverCircle(centre, radiusKm) {
    const fine = cellsAround(centre, radiusKm);
    if (fine.length <= MAX_PREFIXES) return fine;
    return cellsAround(centre, radiusKm, GEOHASH_LENGTH.coarsest);
}

/** The indexed cells that hold everything under these prefixes. */
export function indexedCellsOf(prefixes) {
    const cells = prefixes.flatMap((prefix) =>
        prefix.length < GEOHASH_LENGTH.indexed
            ? [...GEOHASH_ALPHABET].map((letter) => prefix + letter)
            : prefix.slice(0, GEOHASH_LENGTH.indexed),
    );
    return [...new Set(cells)];
}
