import { distanceKm } from "./distance.js";
import { geohashOf, publicPoint } from "./geohash.js";

const SAME_BUILDING_KM = 0.05;

/** A place as it is stored and shown: a home keeps only its stand-in point. */
export function publicPlace(place) {
    const point = publicPoint(place);
    return { ...point, geohash: geohashOf(point), atHome: place.atHome };
}

/** Where a post goes. It defaults to the business, and the author's home is a home whatever they answer. */
export function placeOfPost(business, { lat = business.lat, lng = business.lng, atHome = business.atHome }) {
    const isOwnHome = business.atHome && distanceKm(business, { lat, lng }) < SAME_BUILDING_KM;
    return publicPlace({ lat, lng, atHome: atHome || isOwnHome });
}

/** Whether a post is the member's own, and stands where their business is now. */
export function isAtBusinessOf(member, { authorId, lat, lng }) {
    if (authorId !== member.id) return false;
    const business = publicPoint(member);
    return lat === business.lat && lng === business.lng;
}
