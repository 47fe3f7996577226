import { shrinkPhoto } from "../../services/shrinkPhoto";

// Cache Storage stands in for the phone's folders, and for expo-image's disk cache.
const UNSENT = "unsent-photos/";
const SEEN = "seen-photos";

const folderOf = (ownerId) => caches.open(UNSENT + ownerId);
const uriOf = async (response) => URL.createObjectURL(await response.blob());

const scratch = {
    read: async (uri) => (await fetch(uri)).arrayBuffer(),
    write: (bitmap) => URL.createObjectURL(new Blob([bitmap], { type: "image/bmp" })),
    remove: (uri) => URL.revokeObjectURL(uri),
};

export const photoFiles = {
    async keep(ownerId, id, shot) {
        const jpeg = await fetch(await shrinkPhoto(scratch, shot));
        await (await folderOf(ownerId)).put(`/${id}`, new Response(await jpeg.blob()));
    },
    async locate(ownerId, id) {
        const kept = await caches.match(`/${id}`, { cacheName: UNSENT + ownerId });
        return kept ? uriOf(kept) : null;
    },
    list: async (ownerId) => (await (await folderOf(ownerId)).keys()).map(({ url }) => url.split("/").at(-1)),
    remove: async (ownerId, id) => (await folderOf(ownerId)).delete(`/${id}`),
    async wipe({ except }) {
        const doomed = (await caches.keys()).filter(
            (name) => name.startsWith(UNSENT) && name !== UNSENT + except,
        );
        await Promise.all(doomed.map((name) => caches.delete(name)));
    },
};

export const photoCache = {
    async sourceOf(url, headers) {
        const cache = await caches.open(SEEN);
        const find = () => cache.match(url, { ignoreVary: true });
        if (!(await find())) await cache.add(new Request(url, { headers }));
        return { uri: await uriOf(await find()) };
    },
    clear: () => caches.delete(SEEN),
};

export async function sendPhoto(url, { uri, headers, signal, onProgress }) {
    const form = new FormData();
    form.append("photo", await (await fetch(uri)).blob(), "photo.jpg");

    // Unlike fetch, this tells how much has been sent.
    return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open("POST", url);
        Object.entries(headers).forEach((header) => request.setRequestHeader(...header));
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onloadend = reject;
        signal.addEventListener("abort", () => request.abort());
        request.send(form);
    });
}
