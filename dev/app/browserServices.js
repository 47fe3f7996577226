import { createCommonServices } from "../../services/commonServices";
import "./coveredScreens.css";
import "./placeholders.css";
import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { browserFiles } from "./browserFiles";
import { photoCache, photoFiles, sendPhoto } from "./browserPhotos";
import { BrowserMapSurface } from "./map/BrowserMapSurface";
import { shareByClipboard } from "./shareByClipboard";
import { createStorageKeychain } from "./storageKeychain";

// A browser cannot set a header on the handshake, so the token travels as a subprotocol.
const openSocket = (url, token) => new WebSocket(url, ["bearer", token]);

export function createBrowserServices({ serverUrl }) {
    const common = createCommonServices({ serverUrl, openSocket, sendPhoto });
    return {
        ...common,
        keychain: createStorageKeychain(common.storage),
        DateTimeInput: BrowserDateTimeInput,
        MapSurface: BrowserMapSurface,
        photoCache,
        photoFiles,
        share: shareByClipboard,
        files: browserFiles,
    };
}
