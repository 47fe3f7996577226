/** Stands in for the phone's share sheet with a download. */
export const browserFiles = {
    create({ name, type }) {
        const pieces = [];
        return {
            append: (bytes) => void pieces.push(bytes),
            async offer() {
                const href = URL.createObjectURL(new Blob(pieces, { type }));
                Object.assign(document.createElement("a"), { href, download: name }).click();
                URL.revokeObjectURL(href);
            },
        };
    },
    clear() {},
};
