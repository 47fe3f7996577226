import { PAGE_SIZE } from "@goodturn/rules/fields";
import { withQuery } from "./paths";

/** A row that moved between the two reads appears once. */
export function withPage(list, page) {
    const knownIds = new Set(list.items.map(({ id }) => id));
    const added = page.items.filter(({ id }) => id === undefined || !knownIds.has(id));
    return { ...list, ...page, items: [...list.items, ...added] };
}

/** The list with its next page added. */
export const readNextPage = async (api, list, limit) =>
    withPage(list, await api.request("GET", withQuery(list.path, { cursor: list.nextCursor, limit })));

/**
 * Reads a list afresh, by default as far as the `shown` rows reach so that it does not jump under the reader.
 * Rows that have not changed keep their identity, and so are not drawn again.
 */
export async function readList(api, path, shown = [], depth = shown.length) {
    const limit = depth > PAGE_SIZE.usual ? PAGE_SIZE.max : undefined;
    let list = { path, items: [] };
    do list = await readNextPage(api, list, limit);
    while (list.nextCursor && list.items.length < depth);

    const unchanged = new Map(shown.map((item) => [JSON.stringify(item), item]));
    return { ...list, items: list.items.map((item) => unchanged.get(JSON.stringify(item)) ?? item) };
}

/** As much of a list as is worth keeping on the phone. */
export const headOf = (list) =>
    list.items.length > PAGE_SIZE.max
        ? { ...list, items: list.items.slice(0, PAGE_SIZE.max), nextCursor: null }
        : list;
