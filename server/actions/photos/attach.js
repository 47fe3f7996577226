import { DAY, later } from "@goodturn/rules/time";
import { Refusal } from "../../errors.js";

const TIME_TO_ATTACH = DAY;

const MISSING = "A photo is no longer available. Remove it and add it again.";

export const graceFrom = (now) => later(now, TIME_TO_ATTACH);

/** Keeps the matching photos from the sweep for another while, and returns their URLs. */
export async function holdPhotos({ db, clock }, where, transaction) {
    const keptUntil = graceFrom(clock.now());
    const [, held] = await db.Photo.update({ keptUntil }, { where, returning: true, transaction });
    return held.map(({ url }) => url);
}

/**
 * Call this before storing photo URLs from the input's `field`. It refuses any that is not the member's
 * own upload, and names them in `missingPhotos`, so that the app can upload just those again.
 */
export async function claimPhotos(context, ownerId, { field, urls }, transaction) {
    if (urls.length === 0) return;
    const held = await holdPhotos(context, { ownerId, url: urls }, transaction);
    const missingPhotos = urls.filter((url) => !held.includes(url));
    if (missingPhotos.length === 0) return;
    throw new Refusal({ code: "invalid", message: MISSING, fields: { [field]: MISSING }, missingPhotos });
}
