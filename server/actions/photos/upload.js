import { createHash, randomUUID } from "node:crypto";
import { formatPhotoUrl, PHOTOS_A_DAY } from "@goodturn/rules/photos";
import { inspectUpload } from "../../photos/inspect.js";
import { renderPhoto } from "../../photos/render.js";
import { refundAllowance, spendAllowance } from "../allowances.js";
import { graceFrom, holdPhotos } from "./attach.js";
import { writeFiles } from "./files.js";

async function storePhoto(context, ownerId, { files, ...looks }) {
    const id = randomUUID();
    const createdAt = context.clock.now();
    // The row comes first, so that the sweep finds whatever a crash leaves in the store.
    const photo = await context.db.Photo.create({
        id,
        ownerId,
        url: formatPhotoUrl({ id, ...looks }),
        createdAt,
        keptUntil: graceFrom(createdAt),
    });
    try {
        await writeFiles(context, id, files);
    } catch (error) {
        await Promise.all([photo.update({ ownerId: null }), refundAllowance(context, PHOTOS_A_DAY, ownerId)]);
        throw error;
    }
    return photo;
}

/** The same file with the same Idempotency-Key is the same photo, for as long as that is kept. */
export async function uploadPhoto(context, { accountId: ownerId }, bytes, attempt) {
    const attemptHash = attempt && createHash("sha256").update(attempt.key).update(bytes).digest("base64url");
    const [earlierUrl] = attempt ? await holdPhotos(context, { ownerId, attemptHash }) : [];
    if (earlierUrl) return { url: earlierUrl };

    await inspectUpload(bytes);
    // Decoding is the costly step, so it counts against the limit even if the file turns out damaged.
    await spendAllowance(context, PHOTOS_A_DAY, ownerId);
    const photo = await storePhoto(context, ownerId, await renderPhoto(bytes));
    if (attempt) await photo.update({ attemptHash });
    return { url: photo.url };
}
