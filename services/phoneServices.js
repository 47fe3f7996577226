import { createCommonServices } from "./commonServices";
import { createKeychain } from "./keychain";

const openSocket = (url, token) =>
    new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });

export function createPhoneServices({ serverUrl }) {
    const common = createCommonServices({ serverUrl, openSocket });
    return {
        ...common,
        keychain: createKeychain(common.storage),
    };
}
