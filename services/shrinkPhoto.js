import { fitWithin, PHOTO_BYTES, PHOTO_EDGES, SHRINKING_PASSES } from "@goodturn/rules/photos";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import UPNG from "upng-js";
import { bitmapOnWhite, hasTransparency } from "../utils/bitmap";

const OPAQUE_TYPES = /jpe?g|hei[cf]/;
const GLANCE_EDGE = 64;

/** Renders a manipulator's context for `read`. The pixels are native memory, so they are freed at once. */
async function rendering(context, read) {
    const image = await context.renderAsync();
    try {
        return await read(image);
    } finally {
        image.release();
        context.release();
    }
}

/**
 * Writes a picked image to a new scratch file, as an upright JPEG within the limits, and returns its uri.
 * The manipulator turns an image upright as it loads it, and writes none of its metadata.
 */
export async function shrinkPhoto(scratch, { uri: original, mimeType = "" }) {
    const leftovers = [original];

    async function save(uri, size, options) {
        const resized = ImageManipulator.manipulate(uri).resize(size);
        const saved = await rendering(resized, (image) => image.saveAsync(options));
        leftovers.push(saved.uri);
        return scratch.read(saved.uri);
    }

    async function pixelsAt(size) {
        const png = UPNG.decode(await save(original, size, { format: SaveFormat.PNG }));
        return { width: png.width, height: png.height, rgba: new Uint8Array(UPNG.toRGBA8(png)[0]) };
    }

    // Android writes a transparent pixel to JPEG as black, and the manipulator can paint no background there.
    async function opaqueVersion(shape) {
        const isOpaque =
            OPAQUE_TYPES.test(mimeType) || !hasTransparency(await pixelsAt(fitWithin(shape, GLANCE_EDGE)));
        if (isOpaque) return original;
        leftovers.push(scratch.write(bitmapOnWhite(await pixelsAt(fitWithin(shape, PHOTO_EDGES.full)))));
        return leftovers.at(-1);
    }

    try {
        // The picker's own width and height may be those from before the image was turned.
        const shape = await rendering(ImageManipulator.manipulate(original), ({ width, height }) => ({
            width,
            height,
        }));
        const opaque = await opaqueVersion(shape);
        for (const { edge, quality } of SHRINKING_PASSES) {
            const options = { format: SaveFormat.JPEG, compress: quality / 100 };
            if ((await save(opaque, fitWithin(shape, edge), options)).byteLength < PHOTO_BYTES) break;
        }
        return leftovers.pop();
    } finally {
        leftovers.forEach((uri) => scratch.remove(uri));
    }
}
