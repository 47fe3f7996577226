import * as SecureStore from "expo-secure-store";

const TOKEN_ENTRY = "session";
const FIRST_RUN_MARKER = "installed";

const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createKeychain(storage) {
    const clear = () => SecureStore.deleteItemAsync(TOKEN_ENTRY, THIS_PHONE_ONLY);

    return {
        async read() {
            // The iOS keychain outlives the app, and a fresh install must not inherit a session.
            if (!(await storage.getItem(FIRST_RUN_MARKER))) {
                await clear();
                await storage.setItem(FIRST_RUN_MARKER, "true");
            }
            return SecureStore.getItemAsync(TOKEN_ENTRY, THIS_PHONE_ONLY);
        },
        write: (token) => SecureStore.setItemAsync(TOKEN_ENTRY, token, THIS_PHONE_ONLY),
        clear,
    };
}
