/** Stands in for the phone's share sheet with a download. */
export const browserFiles = {
    async save({ name, type, bytes }) {
        const href = URL.createObjectURL(new Blob([bytes], { type }));
        Object.assign(document.createElement("a"), { href, download: name }).click();
        URL.revokeObjectURL(href);
    },
    clear() {},
};
