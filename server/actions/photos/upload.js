import { randomUUID } from "node:crypto";
import { formatPhotoUrl, PHOTOS_A_DAY } from "@goodturn/rules/photos";
import { wrongState } from "@goodturn/rules/refusals";
import { Refusal } from "../../errors.js";
import { inspectUpload } from "../../photos/inspect.js";
import { renderPhoto } from "../../photos/render.js";
import { refundAllowance, spendAllowance } from "../allowances.js";
import { plainHash } from "../hashes.js";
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

async function findEarlierUrl(context, ownerId, { attemptKey, inputHash }) {
    const earlier = await context.db.Photo.findOne({ where: { ownerId, attemptKey } });
    if (!earlier) return null;
    if (earlier.inputHash === inputHash) return (await holdPhotos(context, { ownerId, id: earlier.id }))[0];
    throw new Refusal({
        ...wrongState("Another photo was already sent with this key."),
        recordId: earlier.id,
    });
}

/** The same file with the same Idempotency-Key is the same photo, for as long as that is kept. */
export async function uploadPhoto(context, { accountId: ownerId }, bytes, attempt) {
    const retry = attempt && { attemptKey: attempt.key, inputHash: plainHash(bytes) };
    const earlierUrl = retry && (await findEarlierUrl(context, ownerId, retry));
    if (earlierUrl) return { url: earlierUrl };

    await inspectUpload(bytes);
    // Decoding is the costly step, so it counts against the limit even if the file turns out damaged.
    await spendAllowance(context, PHOTOS_A_DAY, ownerId);
    const photo = await storePhoto(context, ownerId, await renderPhoto(bytes));
    if (retry) await photo.update(retry);
    return { url: photo.url };
}
