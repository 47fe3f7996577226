import assert from "node:assert/strict";
import { createCipheriv } from "node:crypto";
import { parsePhotoUrl } from "@goodturn/rules/photos";
import sharp from "sharp";

export const plainImage = (width = 64, height = 48, background = "teal") =>
    sharp({ create: { width, height, channels: 4, background } });

export function noise(width, height) {
    const stream = createCipheriv("aes-128-ctr", Buffer.alloc(16), Buffer.alloc(16));
    return sharp(stream.update(Buffer.alloc(width * height * 3)), { raw: { width, height, channels: 3 } });
}

const RED_SQUARE = { create: { width: 400, height: 400, channels: 3, background: "red" } };

/** A portrait as a camera stores it: on its side, with a GPS tag. Upright, its top right corner is red. */
export const sidewaysShot = () =>
    plainImage(4032, 3024, "blue")
        .composite([{ input: RED_SQUARE, left: 0, top: 0 }])
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 27/1 16/1" } });

/** Red, green and blue, each rounded to 0 or 1. */
export async function colourAt(bytes, left, top) {
    const pixel = await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
    return [...pixel].map((value) => Math.round(value / 255));
}

export const smallJpeg = await plainImage().jpeg().toBuffer();

export function photoForm(bytes = smallJpeg, field = "photo") {
    const form = new FormData();
    form.append(field, new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
    return form;
}

const headersOf = (server, { token }) => ({ ...server.proxyHeaders, Authorization: `Bearer ${token}` });

/** Gives `{status, body}` whatever happens. */
export async function sendForm(server, caller, form, headers) {
    const init = { method: "POST", headers: { ...headersOf(server, caller), ...headers }, body: form };
    const response = await fetch(`${server.url}/photos`, init);
    return { status: response.status, body: await response.json() };
}

/** Uploads a photo and returns its URL. */
export async function upload(server, caller, bytes, headers) {
    const { status, body } = await sendForm(server, caller, photoForm(bytes), headers);
    assert.equal(status, 201, JSON.stringify(body));
    return body.url;
}

export async function download(server, caller, url, size = "full") {
    const address = `${server.url}${parsePhotoUrl(url).path}?size=${size}`;
    const response = await fetch(address, { headers: headersOf(server, caller) });
    return { status: response.status, bytes: Buffer.from(await response.arrayBuffer()) };
}
