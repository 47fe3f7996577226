import { isLive } from "@goodturn/rules/postLife";

const POST_OR_CHAT = /^\/(?:posts|conversations)\/([^/?]+)$/;
const OFFER = /^response\/([^/]+)$/;

/** Drops each draft that no screen can open again: its post or chat has gone, or it answers an ended post. */
export function dropStrandedDrafts({ api, reads, drafts }) {
    const names = () => Object.keys(drafts.getState());

    reads.on("gone", (path) => {
        const goneId = path.match(POST_OR_CHAT)?.[1];
        for (const name of names()) if (goneId && name.split("/")[1] === goneId) drafts.clear(name);
    });

    async function checkPost(name, path) {
        try {
            if (!isLive(await api.request("GET", path), new Date())) drafts.clear(name);
        } catch (error) {
            if (error.isGone) reads.forget(path);
        }
    }

    // Nothing tells a neighbour that a post has gone, except that the feed no longer has it.
    reads.on("listed", ({ path, items }) => {
        if (!path.startsWith("/posts?")) return;
        for (const name of names()) {
            const postId = name.match(OFFER)?.[1];
            if (postId && !items.some(({ id }) => id === postId)) checkPost(name, `/posts/${postId}`);
        }
    });
}
