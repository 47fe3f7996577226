import { randomUUID } from "node:crypto";

/** What the camera or the library gives for this many photos. */
export const shots = (count) => ({
    shots: Array.from({ length: count }, () => ({ uri: `file:///${randomUUID()}` })),
});

/** The phone's photo services. `photoFiles.paths` lists what is on its disk, as "OWNER/ID". */
export function createFakePhotos() {
    const paths = new Set();
    return {
        photoPicker: {
            pick: jest.fn(async () => shots(1)),
            recover: jest.fn(async () => shots(0)),
            openSettings: jest.fn(),
        },
        photoFiles: {
            paths,
            keep: async (ownerId, id) => void paths.add(`${ownerId}/${id}`),
            locate: async (ownerId, id) =>
                paths.has(`${ownerId}/${id}`) ? `file:///${ownerId}/${id}` : null,
            list: async (ownerId) =>
                [...paths].filter((path) => path.startsWith(ownerId)).map((path) => path.split("/")[1]),
            remove: async (ownerId, id) => void paths.delete(`${ownerId}/${id}`),
            wipe: async ({ except }) =>
                paths.forEach((path) => path.startsWith(`${except}/`) || paths.delete(path)),
        },
        photoCache: { sourceOf: async (uri, headers) => ({ uri, headers }), clear: jest.fn(async () => {}) },
    };
}
