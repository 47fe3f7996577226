import { pipeline } from "node:stream/promises";
import { makeZip } from "client-zip";

/** Sends `files`, an async iterable of `{name, input, lastModified}`, no faster than the caller takes them. */
export async function replyWithZip(response, { name, files }) {
    await pipeline(makeZip(files), response.attachment(name)).catch((error) => {
        // A caller who hangs up is no fault of ours.
        if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
    });
}
