import { createFolderPhotoStore } from "./adapters/folderPhotoStore.js";
import { createS3PhotoStore } from "./adapters/s3PhotoStore.js";
import { createSmtpMailer } from "./adapters/smtpMailer.js";
import { createLog } from "./log.js";
import { readSettings, usesS3 } from "./settings.js";

/** The real adapters, built from the operator's settings. */
export function productionParts(environment) {
    const settings = readSettings(environment);
    const photoStore = usesS3(settings)
        ? createS3PhotoStore(settings)
        : createFolderPhotoStore(settings.PHOTO_STORE);
    return { settings, log: createLog(), mailer: createSmtpMailer(settings), photoStore };
}
