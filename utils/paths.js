/** Every path of the API lies under this one. */
export const EVERYTHING = [""];

/** Whether a path is one of `roots`, or lies beneath one, whatever its query. */
export const isUnder = (path, roots) => roots.some((root) => `${path.split("?")[0]}/`.startsWith(`${root}/`));

/** Adds to a path's query, leaving out what is null or undefined. */
export function withQuery(path, query) {
    const pairs = Object.entries(query)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
    return pairs.length === 0 ? path : `${path}${path.includes("?") ? "&" : "?"}${pairs.join("&")}`;
}
