import { EARTH_RADIUS_KM, toDegrees, toRadians } from "@goodturn/rules/distance";
import { RADIUS_CHOICES_KM } from "@goodturn/rules/members";
import * as fc from "fast-check";

const { sin, cos, asin, atan2, hypot } = Math;
const CELL_DEGREES = 360 / 2 ** 13;

const unitVector = ({ lat, lng }) => [
    cos(toRadians(lat)) * cos(toRadians(lng)),
    cos(toRadians(lat)) * sin(toRadians(lng)),
    sin(toRadians(lat)),
];

/** The haversine distance by another road, the chord, so that tests do not check the formula against itself. */
export function greatCircleKm(from, to) {
    const end = unitVector(to);
    return 2 * EARTH_RADIUS_KM * asin(hypot(...unitVector(from).map((value, axis) => value - end[axis])) / 2);
}

export function travel(from, km, bearingDegrees) {
    const [lat, bearing, angle] = [toRadians(from.lat), toRadians(bearingDegrees), km / EARTH_RADIUS_KM];
    const endLat = asin(sin(lat) * cos(angle) + cos(lat) * sin(angle) * cos(bearing));
    const turn = atan2(sin(bearing) * sin(angle) * cos(lat), cos(angle) - sin(lat) * sin(endLat));
    return { lat: toDegrees(endLat), lng: ((from.lng + toDegrees(turn) + 540) % 360) - 180 };
}

const snap = (degrees) => Math.round(degrees / CELL_DEGREES) * CELL_DEGREES;

export const snapToCellCorner = ({ lat, lng }) => ({ lat: snap(lat), lng: snap(lng) });

const degreesUpTo = (bound) =>
    fc.oneof(
        fc.noBias(fc.integer({ min: -bound * 1e5, max: bound * 1e5 })).map((steps) => steps / 1e5),
        fc.constantFrom(0, 45, bound, -bound, bound - 0.001, 0.001 - bound),
    );

/** Anywhere up to latitude 85°, and often on the equator, a cell's edge, the date line or 85° itself. */
export const anyCentre = fc.record({ lat: degreesUpTo(85), lng: degreesUpTo(180) });
export const anyRadius = fc.constantFrom(...RADIUS_CHOICES_KM);
export const anyBearing = fc.oneof(fc.nat(359), fc.constantFrom(0, 90, 180, 270));
