import { keysUnder } from "./locker";

const PREFIX = "revocations/";

/**
 * Sessions that were signed out of here, until the server has been told. Only each token's digest is kept,
 * which names no one and can do nothing but end that session.
 */
export function createRevocations({ api, sha256, storage }) {
    async function revoke(key) {
        try {
            await api.request("POST", "/auth/revoke", { body: { tokenDigest: key.slice(PREFIX.length) } });
            await storage.multiRemove([key]);
        } catch {
            // It waits for the next try.
        }
    }

    return {
        async add(token) {
            const key = PREFIX + (await sha256(token));
            // A full disk must not keep the server from being told.
            await storage.setItem(key, "waiting").catch(() => {});
            revoke(key);
        },
        retry: async () => Promise.all((await keysUnder(storage, PREFIX)).map(revoke)),
    };
}
