import { createCommonServices } from "./commonServices";
import { files } from "./files";
import { createKeychain } from "./keychain";
import { PhoneDateTimeInput } from "./PhoneDateTimeInput";
import { findMapSurface } from "./phoneMap";
import { photoCache, photoFiles, sendPhoto } from "./phonePhotos";
import { share } from "./share";

const openSocket = (url, token) =>
    new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });

export function createPhoneServices({ serverUrl }) {
    const common = createCommonServices({ serverUrl, openSocket, sendPhoto });
    return {
        ...common,
        keychain: createKeychain(common.storage),
        DateTimeInput: PhoneDateTimeInput,
        MapSurface: findMapSurface(),
        photoCache,
        photoFiles,
        share,
        files,
    };
}
