/** Raise this when a reply changes shape. Copies of other versions are dropped; unsent work is not. */
export const COPY_VERSION = 2;

// Android gives AsyncStorage 6 MB, and 2 MB an entry. At three bytes a character at worst,
// these leave half of it to the outbox and drafts.
export const COPY_LIMITS = { characters: 1_000_000, charactersEach: 300_000, entries: 300 };

const sizeOf = (key, data) => key.length + JSON.stringify(data).length;

/** The last reply to each read, kept for the next start. The longest unrefreshed make way for new ones. */
export function createSavedCopies(shelf) {
    const copies = new Map();
    let totalSize = 0;

    function release(key) {
        totalSize -= copies.get(key)?.size ?? 0;
        copies.delete(key);
    }

    function drop(key) {
        release(key);
        shelf.discard(key);
    }

    function hold(key, data, size = sizeOf(key, data)) {
        release(key);
        copies.set(key, { data, size });
        totalSize += size;
        while (totalSize > COPY_LIMITS.characters || copies.size > COPY_LIMITS.entries) {
            drop(copies.keys().next().value);
        }
    }

    function save(key, data) {
        const size = sizeOf(key, data);
        if (size > COPY_LIMITS.charactersEach) return drop(key);
        hold(key, data, size);
        shelf.keep(key, { version: COPY_VERSION, savedAt: Date.now(), data });
    }

    for (const [key, copy] of shelf.found.sort(([, a], [, b]) => a.savedAt - b.savedAt)) {
        if (copy.version === COPY_VERSION) hold(key, copy.data);
        else drop(key);
    }

    return {
        save,
        drop,
        read: (key) => copies.get(key)?.data,
        /** Every `[key, data]`, the oldest first. */
        entries: () => [...copies].map(([key, { data }]) => [key, data]),
    };
}
