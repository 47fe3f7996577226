import { parsePhotoUrl } from "@goodturn/rules/photos";
import { SECOND } from "@goodturn/rules/time";
import { createStore } from "zustand";
import { ApiError } from "../utils/apiError";

// Progress counts what the system has buffered, and a slow link may need this long to carry the last of it.
const LONGEST_STALL = 60 * SECOND;

const FILE_LOST = {
    code: "invalid",
    message: "A photo is no longer on this phone. Remove it and add it again.",
};

/** Sends the phone's photos, each only once. Its state has `{progress}` or `{hasFailed}` by photo. */
export function createUploadStore({ api, photoFiles }, locker) {
    const store = createStore(() => ({}));
    const shelf = locker.shelf("uploads");
    const urls = new Map(shelf.found);
    const underWay = new Map();

    const report = (id, state) => store.setState({ [id]: state });
    const urlOf = (photo) => (parsePhotoUrl(photo) ? photo : urls.get(photo));

    async function locate(id) {
        const uri = await photoFiles.locate(locker.ownerId, id);
        if (!uri) throw new ApiError(400, FILE_LOST);
        return uri;
    }

    async function send(id) {
        report(id, { progress: 0 });
        try {
            const { url } = await api.request("POST", "/photos", {
                photo: { uri: await locate(id), onProgress: (progress) => report(id, { progress }) },
                idempotencyKey: id,
                timeout: LONGEST_STALL,
            });
            urls.set(id, url);
            shelf.keep(id, url);
            report(id, undefined);
            return url;
        } catch (error) {
            report(id, { hasFailed: true });
            throw error;
        } finally {
            underWay.delete(id);
        }
    }

    /** Resolves with the photo's URL, sending it only if the server lacks it. */
    async function upload(photo) {
        if (urlOf(photo)) return urlOf(photo);
        if (!underWay.has(photo)) underWay.set(photo, send(photo));
        return underWay.get(photo);
    }

    function forget(id) {
        urls.delete(id);
        shelf.discard(id);
        underWay.get(id)?.then(
            () => forget(id),
            () => {},
        );
    }

    /** Forgets the uploads that a refusal says were swept away, and tells whether there were any. */
    function forgetMissing({ missingPhotos = [] }) {
        const swept = [...urls.keys()].filter((id) => missingPhotos.includes(urls.get(id)));
        swept.forEach(forget);
        return swept.length > 0;
    }

    return {
        ...store,
        urlOf,
        locate,
        upload,
        forget,
        forgetMissing,

        /** Starts an upload that nothing waits for. A failure shows in the state. */
        begin: (photo) => void upload(photo).catch(() => {}),

        /** Calls `write` with the photos' URLs. If some were swept, it uploads them and writes again. */
        withUrls(photos, write) {
            const attempt = async () => write(await Promise.all(photos.map(upload)));
            return attempt().catch((error) => (forgetMissing(error) ? attempt() : Promise.reject(error)));
        },
    };
}
