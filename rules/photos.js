import * as z from "zod";
import { choice } from "./fields.js";
import { rateLimit } from "./rateLimits.js";
import { DAY } from "./time.js";

export const PHOTO_EDGES = { full: 1600, small: 720 };
export const PHOTO_BYTES = 1_000_000;

// Room for a camera's own file, from a client that does not shrink it first.
export const UPLOAD_LIMITS = { megabytes: 10, megapixels: 50 };

export const PHOTOS_A_DAY = rateLimit("photos", 100, DAY, "You can upload 100 photos a day.");

/** Tried in turn until the JPEG is under `PHOTO_BYTES`. Even pure noise fits in the last. */
export const SHRINKING_PASSES = [
    { edge: PHOTO_EDGES.full, quality: 82 },
    { edge: PHOTO_EDGES.full, quality: 60 },
    { edge: 1200, quality: 50 },
    { edge: 800, quality: 40 },
];

/** The same shape with no side over `edge`. A photo is never enlarged. */
export function fitWithin({ width, height }, edge) {
    const scale = Math.min(1, edge / Math.max(width, height));
    const scaled = (side) => Math.max(1, Math.round(side * scale));
    return { width: scaled(width), height: scaled(height) };
}

export const photoQuerySchema = z.object({ size: choice(Object.keys(PHOTO_EDGES)).default("full") });

/**
 * A photo's URL carries its shape and its ThumbHash placeholder, so whatever names a photo can hold its
 * place with no lookup. They are in the fragment, which is never sent, and so reaches no proxy's log.
 */
export const formatPhotoUrl = ({ id, width, height, thumbhash }) =>
    `/photos/${id}#${width}x${height},${thumbhash}`;

const PHOTO_URL = /^(\/photos\/[0-9a-f-]{36})#(\d+)x(\d+),([\w+/=]+)$/;

/** Gives `{path, width, height, thumbhash}`, or null for anything that the server did not issue. */
export function parsePhotoUrl(url) {
    const [, path, width, height, thumbhash] = PHOTO_URL.exec(url) ?? [];
    return path ? { path, width: Number(width), height: Number(height), thumbhash } : null;
}
