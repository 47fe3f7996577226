import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

const nullIfAbsent = (error) => (error.code === "ENOENT" ? null : Promise.reject(error));

/** A photo store keeps bytes by key. Reading a key that it lacks gives null, and removing one does nothing. */
export const createFolderPhotoStore = (folder) => ({
    async write(key, bytes) {
        const path = join(folder, key);
        await mkdir(dirname(path), { recursive: true, mode: 0o700 });
        await writeFile(path, bytes, { mode: 0o600, flush: true });
    },
    read: (key) => readFile(join(folder, key)).catch(nullIfAbsent),
    remove: (key) => rm(join(folder, key), { force: true }),
});
