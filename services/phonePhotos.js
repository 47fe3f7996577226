import { randomUUID } from "expo-crypto";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { Image } from "expo-image";
import { shrinkPhoto } from "./shrinkPhoto";

// Not in the cache, which the system may empty. iOS moves this folder on an update, so no uri is stored.
const folderOf = (...ownerId) => new Directory(Paths.document, "unsent-photos", ...ownerId);
const fileOf = (ownerId, id) => new File(folderOf(ownerId), `${id}.jpg`);

const entriesOf = (folder) => (folder.exists ? folder.list() : []);
const remove = (entry) => entry.exists && entry.delete();

const scratch = {
    read: (uri) => new File(uri).arrayBuffer(),
    write(bitmap) {
        const file = new File(Paths.cache, `${randomUUID()}.bmp`);
        file.write(bitmap);
        return file.uri;
    },
    // Only the app's own copies: never a file in the member's library.
    remove: (uri) => uri.startsWith(Paths.cache.uri) && remove(new File(uri)),
};

export const photoFiles = {
    async keep(ownerId, id, shot) {
        const jpeg = new File(await shrinkPhoto(scratch, shot));
        folderOf(ownerId).create({ intermediates: true, idempotent: true });
        await jpeg.move(fileOf(ownerId, id));
    },
    async locate(ownerId, id) {
        const file = fileOf(ownerId, id);
        return file.exists ? file.uri : null;
    },
    list: async (ownerId) => entriesOf(folderOf(ownerId)).map(({ name }) => name.replace(".jpg", "")),
    remove: async (ownerId, id) => remove(fileOf(ownerId, id)),
    wipe: async ({ except }) =>
        entriesOf(folderOf())
            .filter(({ name }) => name !== except)
            .forEach(remove),
};

export const photoCache = {
    sourceOf: async (uri, headers) => ({ uri, headers }),
    clear: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};

export const sendPhoto = (url, { uri, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: "photo",
        mimeType: "image/jpeg",
        // A background session would wait for the network, where the app needs to be told that there is none.
        sessionType: "foreground",
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
