const TOKEN_KEY = "keychain/session";

/** Stands in for the keychain where there is none, by keeping the token in ordinary storage. */
export const createStorageKeychain = (storage) => ({
    read: () => storage.getItem(TOKEN_KEY),
    write: (token) => storage.setItem(TOKEN_KEY, token),
    clear: () => storage.multiRemove([TOKEN_KEY]),
});
