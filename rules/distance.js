export const EARTH_RADIUS_KM = 6371;

export const toRadians = (degrees) => (degrees * Math.PI) / 180;
export const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Brings a longitude that has crossed the date line back between -180 and 180. */
export const wrapLongitude = (lng) => (((lng % 360) + 540) % 360) - 180;

/** The haversine distance between two `{lat, lng}` points. */
export function distanceKm(from, to) {
    const northSouth = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
    const eastWest = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
    const haversine = northSouth + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * eastWest;
    return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const isWithinRadius = (member, point) => distanceKm(member, point) <= member.radiusKm;
