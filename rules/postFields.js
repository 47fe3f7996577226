import * as z from "zod";
import { allergenList } from "./allergens.js";
import {
    choice,
    flag,
    instant,
    latitude,
    longitude,
    pageQuerySchema,
    photoUrl,
    queryFlag,
    searchText,
    text,
} from "./fields.js";
import { GEOHASH_ALPHABET, GEOHASH_LENGTH, MAX_PREFIXES } from "./geohash.js";
import { DAY, hasPassed, later } from "./time.js";

export const POST_TYPES = ["swap", "share", "help"];
const URGENCIES = ["low", "normal", "urgent"];
export const MAX_POST_PHOTOS = 5;
export const MAX_DAYS_AHEAD = { bestBefore: 7, neededBy: 30, useBy: 365 };

export const POST_LENGTHS = {
    title: { min: 5, max: 60 },
    description: { min: 10, max: 1000 },
    offerText: { min: 5, max: 300 },
    wantText: { min: 5, max: 300 },
    quantity: { min: 1, max: 60 },
    pickupNote: { max: 200 },
};

const anyPost = z.object({
    title: text(POST_LENGTHS.title),
    description: text(POST_LENGTHS.description),
    photoUrls: z
        .array(photoUrl, "Send the photos as a list.")
        .max(MAX_POST_PHOTOS, `Add at most ${MAX_POST_PHOTOS} photos.`)
        .default([]),
    lat: latitude.optional(),
    lng: longitude.optional(),
    atHome: flag.optional(),
});

const swap = anyPost.extend({
    type: z.literal("swap"),
    offerText: text(POST_LENGTHS.offerText),
    wantText: text(POST_LENGTHS.wantText),
});

const anyShare = anyPost.extend({ type: z.literal("share"), quantity: text(POST_LENGTHS.quantity) });

const itemShare = anyShare.extend({ itemKind: z.literal("item") });

const foodShare = anyShare.extend({
    itemKind: z.literal("food"),
    bestBefore: instant("Choose a best-before time."),
    useBy: instant("Choose a use-by date.").nullish(),
    allergens: allergenList.nullish(),
    pickupNote: text(POST_LENGTHS.pickupNote)
        .transform((note) => note || null)
        .nullish(),
});

const help = anyPost.extend({
    type: z.literal("help"),
    urgency: choice(URGENCIES, "Choose how urgent it is."),
    neededBy: instant("Choose the date you need it by."),
});

const TYPE_MESSAGE = "Choose swap, share or help.";

/** A post's own fields. Those that belong to another type are dropped. */
export const postSchema = z
    .discriminatedUnion(
        "type",
        [swap, z.discriminatedUnion("itemKind", [itemShare, foodShare], "Choose item or food."), help],
        TYPE_MESSAGE,
    )
    .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
        path: ["lat"],
        error: "Give both lat and lng, or neither.",
    });

/** The fields that only some kinds of post have. The others hold null there. */
export const KIND_SPECIFIC_FIELDS = [
    ...new Set([swap, itemShare, foodShare, help].flatMap(({ shape }) => Object.keys(shape))),
].filter((field) => field !== "type" && !(field in anyPost.shape));

export function deadlineProblem(deadline, maxDays, now) {
    if (hasPassed(deadline, now)) return "Choose a time in the future.";
    return hasPassed(deadline, later(now, maxDays * DAY)) ? null : `Choose a time within ${maxDays} days.`;
}

/** `postSchema`, with its deadlines checked against the time. */
export const postSchemaAt = (now) =>
    postSchema.superRefine((post, parse) => {
        for (const [field, maxDays] of Object.entries(MAX_DAYS_AHEAD)) {
            const message = post[field] && deadlineProblem(post[field], maxDays, now);
            if (message) parse.addIssue({ code: "custom", path: [field], message });
        }
    });

/** An action, or edited fields, which are checked once they are merged into the post. */
export const postChangeSchema = z.looseObject({
    action: choice(["close", "reopen"], "Choose close or reopen.").optional(),
});

export const postDeletionQuerySchema = z.object({ confirm: queryFlag.default(false) });

/** In a query, `type=` with no value means every type. */
export const typeFilter = choice([...POST_TYPES, ""], TYPE_MESSAGE)
    .transform((type) => type || undefined)
    .optional();

const PREFIX = `[${GEOHASH_ALPHABET}]{${GEOHASH_LENGTH.coarsest},${GEOHASH_LENGTH.stored}}`;

export const feedQuerySchema = pageQuerySchema.extend({
    geohash: z
        .string(`Give 1 to ${MAX_PREFIXES} geohash prefixes of 4 to 9 characters, separated by commas.`)
        .toLowerCase()
        .regex(new RegExp(`^${PREFIX}(,${PREFIX}){0,${MAX_PREFIXES - 1}}$`))
        .transform((list) => list.split(",")),
    type: typeFilter,
    q: searchText.optional(),
    withinRadius: queryFlag.default(false),
});
