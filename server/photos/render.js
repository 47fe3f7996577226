import { PHOTO_BYTES, PHOTO_EDGES, SHRINKING_PASSES } from "@goodturn/rules/photos";
import sharp from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { refuseAsDamaged } from "./inspect.js";

const SMALL_PASS = { edge: PHOTO_EDGES.small, quality: 74 };
const THUMBHASH_EDGE = 48;

const within = (image, edge) => image.clone().resize(edge, edge, { fit: "inside", withoutEnlargement: true });

const withInfo = (image) => image.toBuffer({ resolveWithObject: true });

const encode = (image, { edge, quality }) => withInfo(within(image, edge).jpeg({ quality }));

/** Upright, opaque sRGB pixels. Every version is made from these, so none can inherit any metadata. */
async function decode(bytes) {
    // Some phones write JPEGs that draw a harmless warning, so only errors and missing data are refused.
    const upright = sharp(bytes, { autoOrient: true, failOn: "error" }).flatten({ background: "white" });
    const { data, info } = await withInfo(within(upright, PHOTO_EDGES.full).raw()).catch(refuseAsDamaged);
    return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function encodeUnderLimit(image, [pass, ...harder]) {
    const encoded = await encode(image, pass);
    return encoded.data.length < PHOTO_BYTES ? encoded : encodeUnderLimit(image, harder);
}

async function thumbhashOf(image) {
    const { data, info } = await withInfo(within(image, THUMBHASH_EDGE).ensureAlpha().raw());
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}

/** Gives `{width, height, thumbhash, files}`, with a JPEG in `files` for each of the rules' sizes. */
export async function renderPhoto(bytes) {
    const image = await decode(bytes);
    const [full, small, thumbhash] = await Promise.all([
        encodeUnderLimit(image, SHRINKING_PASSES),
        encode(image, SMALL_PASS),
        thumbhashOf(image),
    ]);
    const { width, height } = full.info;
    return { width, height, thumbhash, files: { full: full.data, small: small.data } };
}
