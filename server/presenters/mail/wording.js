import { describeAllergens } from "@goodturn/rules/allergens";
import { distanceKm } from "@goodturn/rules/distance";
import { truePlaceOf } from "../members.js";

// A member has a `locale` only while their phone is asking. Mail has no phone to follow.
const MAIL_LOCALE = "en-GB";
const TENTHS = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

const inTenths = (number, { locale = MAIL_LOCALE }) => number.toLocaleString(locale, TENTHS);

const inZone = (instant, { timeZone, locale = MAIL_LOCALE }, parts) =>
    new Date(instant).toLocaleString(locale, { ...parts, timeZone });

/** "Saturday 27 March", where the member is. */
const dayFor = (member, instant) =>
    inZone(instant, member, { weekday: "long", day: "numeric", month: "long" });

/** "Saturday 27 March, 17:00", where the member is. */
export const timeFor = (member, instant) =>
    `${dayFor(member, instant)}, ${inZone(instant, member, { timeStyle: "short" })}`;

/** "2.0 km away", or "about 2.0 km away" for a home. */
export const distanceFor = (member, place) =>
    `${place.atHome ? "about " : ""}${inTenths(distanceKm(truePlaceOf(member), place), member)} km away`;

export const foodFacts = ({ itemKind, useBy, allergens, pickupNote }, member) => ({
    "Use by": useBy && dayFor(member, useBy),
    Allergens: itemKind === "food" ? describeAllergens(allergens) : null,
    Pickup: pickupNote,
});

export const deadlineFacts = ({ bestBefore, neededBy }, member) => ({
    "Best before": bestBefore && timeFor(member, bestBefore),
    "Needed by": neededBy && dayFor(member, neededBy),
});
