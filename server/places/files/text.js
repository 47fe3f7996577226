import { createReadStream } from "node:fs";
import { createInterface } from "node:readline";
import { pipeline, Readable } from "node:stream";
import { createGunzip } from "node:zlib";

const NOT_TEXT =
    'It is not UTF-8 text. Unpack a .zip first, and save a spreadsheet with the type "CSV UTF-8".';

/** A file's text in pieces, unpacked if its name ends in .gz. */
export async function* readText(file) {
    const bytes = /\.gz$/i.test(file)
        ? pipeline(createReadStream(file), createGunzip(), () => {})
        : createReadStream(file);
    const decoder = new TextDecoder("utf-8", { fatal: true });
    try {
        for await (const piece of bytes) yield decoder.decode(piece, { stream: true });
        yield decoder.decode();
    } catch (error) {
        throw error.code === "ERR_ENCODING_INVALID_ENCODED_DATA" ? new Error(NOT_TEXT) : error;
    }
}

export async function* readLines(file) {
    const input = Readable.from(readText(file));
    try {
        yield* createInterface({ input, crlfDelay: Infinity });
    } finally {
        input.destroy();
    }
}
