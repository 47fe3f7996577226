/** A map from each key to its items. An item is under every key that `keysOf` gives it. */
export function groupBy(items, keysOf) {
    const groups = new Map();
    for (const item of items) {
        for (const key of keysOf(item)) {
            if (!groups.has(key)) groups.set(key, []);
            groups.get(key).push(item);
        }
    }
    return groups;
}
