import { hash, randomUUID } from "node:crypto";
import { createStorageKeychain } from "../../../dev/app/storageKeychain";
import { createEmitter } from "../../../utils/emitter";
import { createFakePhotos } from "./fakePhotos";

function createMemoryStorage() {
    const entries = new Map();
    return {
        entries,
        getAllKeys: async () => [...entries.keys()],
        getItem: async (key) => entries.get(key) ?? null,
        multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
        setItem: async (key, value) => void entries.set(key, value),
        multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
    };
}

/** What outlasts a restart of the app: the phone's storage, keychain and connection. */
export function createFakePhone() {
    const events = createEmitter();
    const storage = createMemoryStorage();
    const line = { isUp: true };
    const offeredFiles = [];

    return {
        line,
        offeredFiles,
        setOnline(isOnline) {
            line.isUp = isOnline;
            events.emit("change", isOnline);
        },
        bringToFront: () => void events.emit("foreground"),
        services: {
            serverUrl: "https://goodturn.example",
            storage,
            ...createFakePhotos(),
            keychain: createStorageKeychain(storage),
            files: {
                create: ({ name }) => ({ append: () => {}, offer: async () => void offeredFiles.push(name) }),
                clear: jest.fn(),
            },
            newId: randomUUID,
            sha256: async (text) => hash("sha256", text),
            haptics: { tap: jest.fn(), success: jest.fn() },
            connectivity: {
                onChange(listener) {
                    listener(line.isUp);
                    return events.on("change", listener);
                },
                onForeground: (listener) => events.on("foreground", listener),
                recheck: () => {},
            },
        },
    };
}
