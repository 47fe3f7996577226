// Everything that the phone stores for a member is in that member's locker, as `member/ID/SHELF/NAME`.
const ALL_LOCKERS = "member/";

// Android stores an entry over 2 MB, but then cannot read it or the rest of the locker back.
const MOST_CHARACTERS = 600_000;

const prefixOf = (ownerId) => `${ALL_LOCKERS}${ownerId}/`;

export async function keysUnder(storage, prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

function serialise(value) {
    const json = JSON.stringify(value);
    if (json.length > MOST_CHARACTERS) throw new Error("Too large to store.");
    return json;
}

function parseEntry([key, json]) {
    try {
        return [[key, JSON.parse(json)]];
    } catch {
        // One damaged entry must not keep the app from opening.
        return [];
    }
}

export async function wipeLockers(storage, { except } = {}) {
    const keys = await keysUnder(storage, ALL_LOCKERS);
    const doomed = keys.filter((key) => !except || !key.startsWith(prefixOf(except)));
    if (doomed.length > 0) await storage.multiRemove(doomed);
}

function createLocker(storage, ownerId, entries) {
    let isOpen = true;
    return {
        ownerId,
        shelf(shelfName) {
            const start = `${prefixOf(ownerId)}${shelfName}/`;
            const put = async (name, value) => isOpen && storage.setItem(start + name, serialise(value));
            const remove = async (name) => isOpen && storage.multiRemove([start + name]);
            return {
                /** The shelf's `[name, value]` pairs, as they were when the locker was opened. */
                found: entries
                    .filter(([key]) => key.startsWith(start))
                    .flatMap(([key, json]) => parseEntry([key.slice(start.length), json])),
                put,
                // These two are for writes that the app can carry on without, should the disk be full.
                keep: (name, value) => void put(name, value).catch(() => {}),
                discard: (name) => void remove(name).catch(() => {}),
            };
        },
        /** After this, a reply that arrives late can leave nothing behind. */
        close() {
            isOpen = false;
        },
    };
}

/** Reads the whole locker in one go, so that no screen has to wait for storage. */
export async function openLocker(storage, ownerId) {
    const keys = await keysUnder(storage, prefixOf(ownerId));
    return createLocker(storage, ownerId, keys.length > 0 ? await storage.multiGet(keys) : []);
}

/** The locker of nobody: empty, and keeping nothing. */
export function closedLocker() {
    const locker = createLocker(null, "", []);
    locker.close();
    return locker;
}
