import * as z from "zod";
import { choice, flag, latitude, longitude, photoUrl, text } from "./fields.js";
import { NOTIFY_TOGGLES } from "./notices.js";

export const CATEGORY_LABELS = {
    food: "Food & drink",
    retail: "Shop",
    beauty: "Hair & beauty",
    health: "Health & fitness",
    trades: "Trades & repairs",
    cleaning: "Cleaning & gardens",
    professional: "Finance & legal",
    creative: "Creative & marketing",
    technology: "Tech & web",
    education: "Teaching & childcare",
    events: "Events & hospitality",
    transport: "Transport & motors",
    pets: "Pets & animals",
    other: "Other",
};

export const RADIUS_CHOICES_KM = [1, 3, 5, 10];
export const WIDEST_RADIUS_KM = Math.max(...RADIUS_CHOICES_KM);
export const DEFAULT_RADIUS_KM = 3;

export const DEFAULT_NOTIFY_PREFS = Object.fromEntries(
    Object.entries(NOTIFY_TOGGLES).map(([name, { isOnAtFirst }]) => [name, isOnAtFirst]),
);

export const PROFILE_LENGTHS = {
    displayName: { min: 2, max: 30 },
    businessName: { min: 2, max: 50 },
    servicesOffered: { max: 300 },
};

function isTimeZone(timeZone) {
    try {
        return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
    } catch {
        return false;
    }
}

export const placeSchema = z.object({
    lat: latitude,
    lng: longitude,
    atHome: z.boolean("Say whether this is your home."),
});

export const profileSchema = z.object({
    displayName: text(PROFILE_LENGTHS.displayName),
    businessName: text(PROFILE_LENGTHS.businessName),
    category: choice(Object.keys(CATEGORY_LABELS), "Choose a category."),
    servicesOffered: text(PROFILE_LENGTHS.servicesOffered).optional(),
    ...placeSchema.shape,
    radiusKm: z.literal(RADIUS_CHOICES_KM, "Choose 1, 3, 5 or 10 km.").optional(),
    photoUrl: photoUrl.nullish(),
    timeZone: text({ max: 64 }).refine(isTimeZone, "Use a time zone such as Europe/London.").optional(),
    acceptsRules: flag.optional(),
    inDirectory: flag.optional(),
    notifyPrefs: z.partialRecord(choice(Object.keys(DEFAULT_NOTIFY_PREFS)), flag).optional(),
});

const PLACE_FIELDS = Object.keys(placeSchema.shape);

/** Any part of a profile. The place comes whole, since the answer about a home is about that very point. */
export const profileChangeSchema = profileSchema.partial().superRefine((changes, parse) => {
    const missing = PLACE_FIELDS.filter((field) => changes[field] === undefined);
    if (missing.length === PLACE_FIELDS.length) return;
    for (const field of missing) {
        parse.addIssue({ code: "custom", path: [field], message: "Send lat, lng and atHome together." });
    }
});
