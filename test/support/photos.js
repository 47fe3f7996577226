import assert from "node:assert/strict";
import { parsePhotoUrl } from "@goodturn/rules/photos";
import sharp from "sharp";

export const plainImage = (width = 64, height = 48, background = "teal") =>
    sharp({ create: { width, height, channels: 4, background } });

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
