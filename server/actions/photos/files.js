import { PHOTO_EDGES } from "@goodturn/rules/photos";
import { refusal } from "@goodturn/rules/refusals";
import { Refusal } from "../../errors.js";

const STORE_DOWN = refusal("unavailable", "Photos are unavailable just now. Please try again in a moment.");

function refuseAsUnavailable(cause) {
    throw new Refusal(STORE_DOWN, { cause });
}

// The prefix keeps any one folder small.
const keyOf = (id, size) => `${id.slice(0, 2)}/${id}-${size}.jpg`;

const forEachSize = (act) => Promise.all(Object.keys(PHOTO_EDGES).map(act)).catch(refuseAsUnavailable);

export const writeFiles = ({ photoStore }, id, files) =>
    forEachSize((size) => photoStore.write(keyOf(id, size), files[size]));

export const removeFiles = ({ photoStore }, id) => forEachSize((size) => photoStore.remove(keyOf(id, size)));

/** The JPEG, or null if the store has lost it. */
export async function readFile({ log, photoStore }, id, size) {
    const jpeg = await photoStore.read(keyOf(id, size)).catch(refuseAsUnavailable);
    if (!jpeg) log.error({ photoId: id }, "The photo store has lost a file");
    return jpeg;
}
