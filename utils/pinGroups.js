import Supercluster from "supercluster";
import { placeAt, ZOOM } from "./mapView";

// Pins nearer than this many points would overlap, or be too close to tap apart.
const GROUP_RADIUS = 48;

const toFeature = (pin, rank) => ({
    type: "Feature",
    properties: { rank },
    geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
});

/**
 * Returns a function from a view and the map's size to the groups of pins in and just around it.
 * A group is `{lat, lng, pins, splitsAt}`: `splitsAt` is the zoom that parts its pins, or null if none does.
 */
export function groupPins(pins) {
    const index = new Supercluster({
        radius: GROUP_RADIUS,
        extent: 256,
        minZoom: ZOOM.min,
        maxZoom: ZOOM.max,
    });
    index.load(pins.map(toFeature));

    function toGroup({ id, geometry, properties }) {
        const [lng, lat] = geometry.coordinates;
        if (!properties.cluster) return { lat, lng, pins: [pins[properties.rank]], splitsAt: null };

        const ranks = index.getLeaves(id, Infinity).map((leaf) => leaf.properties.rank);
        const zoom = index.getClusterExpansionZoom(id);
        return {
            lat,
            lng,
            pins: ranks.sort((one, other) => one - other).map((rank) => pins[rank]),
            splitsAt: zoom <= ZOOM.max ? zoom : null,
        };
    }

    return (view, { width, height }) => {
        const southWest = placeAt(view, { x: -width * 0.75, y: height * 0.75 });
        const northEast = placeAt(view, { x: width * 0.75, y: -height * 0.75 });
        const bounds = [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
        // A map that was sent to zoom 15 may report 14.9999.
        return index.getClusters(bounds, Math.floor(view.zoom + 0.01)).map(toGroup);
    };
}
