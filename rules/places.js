import * as z from "zod";
import { text } from "./fields.js";
import { typeFilter } from "./postFields.js";
import { rateLimit } from "./rateLimits.js";
import { MINUTE } from "./time.js";

const ADDRESS_LENGTH = { min: 1, max: 200 };

export const ADDRESS_NOT_FOUND = "We couldn't find that address.";

export const TOWNS_CREDIT = "Place names from GeoNames (geonames.org), CC BY 4.0.";

// A script that checks a members' list fits, and a lookup costs about as much as a page of the feed.
export const LOOKUPS_A_MINUTE = rateLimit("lookups", 600, MINUTE, "That is too many addresses at once.");

/** A phone fetches and clusters this many in a moment, on a slow connection too. */
export const MAX_MAP_PINS = 2000;

const COUNTRY_MESSAGE = "Use a two-letter country code, such as GB.";

export const lookupSchema = z.object({
    address: text(ADDRESS_LENGTH),
    country: z
        .string(COUNTRY_MESSAGE)
        .regex(/^[a-z]{2}$/i, COUNTRY_MESSAGE)
        .toUpperCase()
        .nullish(),
});

export const pinsQuerySchema = z.object({ type: typeFilter });
