import { promisify } from "node:util";
import { UPLOAD_LIMITS } from "@goodturn/rules/photos";
import { refusal } from "@goodturn/rules/refusals";
import multer from "multer";
import { invalid, Refusal } from "../errors.js";

const MOST_BYTES = UPLOAD_LIMITS.megabytes * 1e6;
const ROOM_FOR_FORM = 10_000;

const TOO_LARGE = refusal("too_large", `A photo can be at most ${UPLOAD_LIMITS.megabytes} MB.`);
const NO_PHOTO = 'Send one file, as the multipart field "photo".';

const limits = { fileSize: MOST_BYTES, files: 1, fields: 5, fieldSize: 1000 };
const readForm = promisify(multer({ limits }).single("photo"));

/** The bytes of the request's one photo. A declared length that is too great is refused unread. */
export async function readUpload(request) {
    if (request.headers["content-length"] > MOST_BYTES + ROOM_FOR_FORM) throw new Refusal(TOO_LARGE);
    const failure = await readForm(request, request.res).catch((error) => error);
    if (failure?.code === "LIMIT_FILE_SIZE") throw new Refusal(TOO_LARGE);
    if (failure || !request.file) throw invalid({ photo: NO_PHOTO }, NO_PHOTO);
    return request.file.buffer;
}
