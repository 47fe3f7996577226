import { DAY, later } from "@goodturn/rules/time";
import { REVIEW_DUE_PHOTOS } from "../../db/queries/photos.js";
import { removeFiles } from "./files.js";

const BETWEEN_REVIEWS = 7 * DAY;
const REVIEWS_AT_ONCE = 500;
const REMOVALS_AT_ONCE = 20;

async function disownUnusedPhotos({ db, clock }) {
    const now = clock.now();
    const batch = { now, nextReview: later(now, BETWEEN_REVIEWS), limit: REVIEWS_AT_ONCE };
    let reviewed;
    do reviewed = await db.run(REVIEW_DUE_PHOTOS, batch);
    while (reviewed.length > 0);
}

/** Removes the photos that were disowned or whose account is gone: first the files, and only then the rows. */
export async function removeOwnerlessPhotos(context) {
    const { Photo } = context.db;
    const photos = await Photo.findAll({ where: { ownerId: null }, limit: REMOVALS_AT_ONCE });
    if (photos.length === 0) return;
    const ids = photos.map(({ id }) => id);
    await Promise.all(ids.map((id) => removeFiles(context, id)));
    await Photo.destroy({ where: { id: ids } });
    return removeOwnerlessPhotos(context);
}

export async function sweepPhotos(context) {
    await disownUnusedPhotos(context);
    await removeOwnerlessPhotos(context);
}
