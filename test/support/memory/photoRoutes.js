import { formatPhotoUrl } from "@goodturn/rules/photos";
import { randomUUID } from "node:crypto";
import { apiError } from "./refusals";

const LOOKS = { width: 1600, height: 1200, thumbhash: "1QcSHQRnh493V4dIh4eXh1h4kJUI" };
const MISSING = "A photo is no longer available.";

/** `db.photos` has each URL's owner. Clear it to do what the sweep does. */
export function claimPhotos({ db, email }, field, urls) {
    const missingPhotos = urls.filter((url) => db.photos.get(url) !== email);
    if (missingPhotos.length > 0)
        throw apiError("invalid", MISSING, { fields: { [field]: MISSING }, missingPhotos });
}

export const photoRoutes = {
    "POST /photos": ({ db, email, idempotencyKey: id = randomUUID() }) => {
        const url = formatPhotoUrl({ id, ...LOOKS });
        db.photos.set(url, email);
        return { url };
    },
};
