const CHECK_PATH = "deletion-check";

/**
 * A lapsed member's unsent work waits on the phone, but must not outlive their account. A 401 doesn't say why a
 * session ended, and they may ask for deletion later, so the phone keeps a link that tells with no session.
 */
export const createDeletionWatch = ({ api, storage }) => ({
    start: (member) => storage.setItem(CHECK_PATH, member.deletionCheckPath),
    stop: () => storage.multiRemove([CHECK_PATH]),

    async isDeleted() {
        const path = await storage.getItem(CHECK_PATH);
        return path !== null && (await api.request("GET", path)).isRequested;
    },
});
