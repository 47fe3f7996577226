import { UPLOAD_LIMITS } from "@goodturn/rules/photos";
import { refusal } from "@goodturn/rules/refusals";
import sharp from "sharp";
import { Refusal } from "../errors.js";

// JPEG, PNG and WebP. Nothing else reaches libvips, which also holds parsers for SVG, TIFF and more.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const NOT_A_PHOTO = refusal("unsupported_image", "That file isn't a JPEG, PNG or WebP photo.");
const DAMAGED = refusal("unsupported_image", "That photo is damaged or incomplete.");
const TOO_MANY_PIXELS = refusal(
    "too_large",
    `A photo can have at most ${UPLOAD_LIMITS.megapixels} megapixels.`,
);

export function refuseAsDamaged(cause) {
    throw new Refusal(DAMAGED, { cause });
}

/** Refuses what the header alone rules out, before any pixel is decoded. */
export async function inspectUpload(bytes) {
    if (!SIGNATURES.test(bytes.toString("hex", 0, 12))) throw new Refusal(NOT_A_PHOTO);
    const { width, height } = await sharp(bytes, { limitInputPixels: false })
        .metadata()
        .catch(refuseAsDamaged);
    if (width * height > UPLOAD_LIMITS.megapixels * 1e6) throw new Refusal(TOO_MANY_PIXELS);
}
