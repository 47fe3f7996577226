import { EARTH_RADIUS_KM, toDegrees, toRadians, wrapLongitude } from "@goodturn/rules/distance";

// A view is `{lat, lng, zoom}` in Web Mercator, where the world is 256 points wide at zoom 0.

export const ZOOM = { min: 8, max: 19 };

const worldSize = (zoom) => 256 * 2 ** zoom;
const northing = (lat) => Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI);

export const withinZoomRange = (zoom) => Math.min(ZOOM.max, Math.max(ZOOM.min, zoom));

export const pointsPerKm = ({ lat, zoom }) =>
    worldSize(zoom) / (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(toRadians(lat)));

/** How far right of and below the view's centre a place is drawn. */
export const offsetOf = (view, { lat, lng }) => ({
    x: (wrapLongitude(lng - view.lng) / 360) * worldSize(view.zoom),
    y: (northing(view.lat) - northing(lat)) * worldSize(view.zoom),
});

/** The place that is drawn at an offset from the view's centre. */
export const placeAt = (view, { x, y }) => ({
    lat: toDegrees(Math.atan(Math.sinh((northing(view.lat) - y / worldSize(view.zoom)) * 2 * Math.PI))),
    lng: wrapLongitude(view.lng + (x / worldSize(view.zoom)) * 360),
});

/** The view in which a member's circle just fits a map of this size. */
export function viewOfCircle({ lat, lng, radiusKm }, { width, height }) {
    const radius = 0.45 * Math.min(width, height);
    return {
        lat,
        lng,
        zoom: withinZoomRange(Math.log2(radius / (radiusKm * pointsPerKm({ lat, zoom: 0 })))),
    };
}
