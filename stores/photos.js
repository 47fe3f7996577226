import { parsePhotoUrl } from "@goodturn/rules/photos";
import { unsubscribeAll } from "../utils/emitter";
import { createUploadStore } from "./uploads";

const OPEN_PICKER = "open-picker";

// A file that cannot be tidied away now is found again at the next start.
const ignore = () => {};

/**
 * The member's photos. The app names one by a string: its URL if it came from the server, and otherwise the
 * id of its file on the phone. So drafts and the outbox hold either kind as they hold any other text.
 */
export function createPhotos(services, { locker, holders }) {
    const { photoFiles, photoCache, photoPicker, serverUrl, newId } = services;
    const { ownerId } = locker;
    const uploads = createUploadStore(services, locker);
    const shelf = locker.shelf("photos");
    const fileIds = new Set();
    let heldIds = [];
    let interruptedScreen = new Map(shelf.found).get(OPEN_PICKER);
    let headers = null;

    function release(id) {
        if (!fileIds.delete(id)) return;
        uploads.forget(id);
        photoFiles.remove(ownerId, id).catch(ignore);
    }

    /** Removes those of these files that no draft or queued message holds. */
    function tidy(candidates) {
        if (fileIds.size === 0) return;
        const unsentWork = JSON.stringify(holders.map((holder) => holder.getState()));
        heldIds = [...fileIds].filter((id) => unsentWork.includes(id));
        candidates.filter((id) => !heldIds.includes(id)).forEach(release);
    }

    async function takeStock() {
        const found = await photoFiles.list(ownerId);
        found.forEach((id) => fileIds.add(id));
        if (headers) tidy(found);
    }

    return {
        uploads,

        /** Runs until the returned function is called. */
        start(token) {
            headers = { Authorization: `Bearer ${token}` };
            takeStock().catch(ignore);
            return unsubscribeAll([
                ...holders.map((holder) => holder.subscribe(() => tidy(heldIds))),
                () => (headers = null),
            ]);
        },

        pick(screen, source, limit) {
            shelf.keep(OPEN_PICKER, screen);
            return photoPicker.pick(source, limit).finally(() => shelf.discard(OPEN_PICKER));
        },

        /** Android may kill an app behind the camera. The shot then goes to the screen that asked for it. */
        recover(screen) {
            if (screen !== interruptedScreen) return null;
            interruptedScreen = null;
            shelf.discard(OPEN_PICKER);
            return photoPicker.recover();
        },

        /** Shrinks a picked image and keeps it on the phone, and returns its name. */
        async keep(shot) {
            const id = newId();
            await photoFiles.keep(ownerId, id, shot);
            fileIds.add(id);
            if (!headers) release(id);
            return id;
        },

        /** What an Image needs to show the photo. */
        async sourceOf(photo, size) {
            const stored = parsePhotoUrl(photo);
            if (stored) return photoCache.sourceOf(`${serverUrl}${stored.path}?size=${size}`, headers);
            return { uri: await uploads.locate(photo) };
        },
    };
}
