import assert from "node:assert/strict";
import { mock } from "node:test";
import { parsePhotoUrl, PHOTO_BYTES, PHOTOS_A_DAY } from "@goodturn/rules/photos";
import { DAY } from "@goodturn/rules/time";
import { test } from "mocha";
import sharp from "sharp";
import { thumbHashToAverageRGBA } from "thumbhash";
import { assertRefused } from "../support/caller.js";
import { join, signIn } from "../support/members.js";
import {
    colourAt,
    download,
    noise,
    photoForm,
    plainImage,
    sendForm,
    sidewaysShot,
    smallJpeg,
    upload,
} from "../support/photos.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const owner = await join(server);

async function roundTrip(image, size) {
    const url = await upload(server, owner, await image.toBuffer());
    const { bytes } = await download(server, owner, url, size);
    return { url, bytes, ...(await sharp(bytes).metadata()) };
}

test("a 4032 × 3024 photo with EXIF orientation 6 is stored upright at 1200 × 1600, with no metadata", async () => {
    const { url, bytes, width, height, exif, icc, xmp } = await roundTrip(sidewaysShot().jpeg());

    assert.deepEqual([width, height, exif, icc, xmp], [1200, 1600, undefined, undefined, undefined]);
    assert.deepEqual(await colourAt(bytes, 1190, 10), [1, 0, 0]);
    const small = await sharp((await download(server, owner, url, "small")).bytes).metadata();
    assert.deepEqual([small.width, small.height, small.exif], [540, 720, undefined]);

    const described = parsePhotoUrl(url);
    assert.deepEqual([described.width, described.height], [1200, 1600]);
    const { r, b } = thumbHashToAverageRGBA(Buffer.from(described.thumbhash, "base64"));
    assert.ok(b > 0.8 && r < 0.2, "The placeholder is blue");
});

test("transparency becomes white, and a small photo is not enlarged", async () => {
    const { bytes, format, width } = await roundTrip(plainImage(40, 30, "transparent").png());
    assert.deepEqual([format, width, await colourAt(bytes, 5, 5)], ["jpeg", 40, [1, 1, 1]]);
});

test("grey, CMYK, 16-bit, WebP and hair-thin images all become sRGB JPEGs", async () => {
    for (const image of [
        plainImage().toColourspace("b-w").png(),
        plainImage().toColourspace("cmyk").jpeg(),
        plainImage().toColourspace("rgb16").png(),
        plainImage().webp(),
        plainImage(12_000, 1).png(),
    ]) {
        const { format, space } = await roundTrip(image);
        assert.deepEqual([format, space], ["jpeg", "srgb"]);
    }
});

test("pure noise still ends up under 1 MB", async () => {
    const { bytes } = await roundTrip(noise(1600, 1600).jpeg({ quality: 95 }));
    assert.ok(bytes.length < PHOTO_BYTES);
});

test("what is no whole photo, or is past a limit, is refused and not stored", async () => {
    const cutOff = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.8));
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    const before = await server.db.Photo.count();

    for (const bytes of [
        "",
        "A shopping list",
        svg,
        await plainImage().tiff().toBuffer(),
        smallJpeg.subarray(0, 20),
        cutOff(await noise(300, 200).jpeg().toBuffer()),
        cutOff(await noise(300, 200).jpeg({ progressive: true }).toBuffer()),
        cutOff(await noise(300, 200).png().toBuffer()),
        cutOff(await noise(300, 200).webp().toBuffer()),
    ]) {
        await assertRefused(sendForm(server, owner, photoForm(bytes)), 415, "unsupported_image");
    }

    const vast = Buffer.from(smallJpeg);
    const frameHeader = vast.indexOf("ffc0", "hex");
    vast.write("1f401f40", frameHeader + 5, "hex");
    await assertRefused(sendForm(server, owner, photoForm(vast)), 413, "too_large");
    for (const size of [10_000_001, 11_000_000]) {
        await assertRefused(sendForm(server, owner, photoForm(Buffer.alloc(size))), 413, "too_large");
    }

    await assertRefused(sendForm(server, owner, photoForm(smallJpeg, "picture")), 400, "invalid");
    await assertRefused(owner.request("POST", "/photos", { photo: "x" }), 400, "invalid");
    const unfinished = { "Content-Type": "multipart/form-data; boundary=edge" };
    await assertRefused(sendForm(server, owner, "--edge\r\n", unfinished), 400, "invalid");
    assert.equal(await server.db.Photo.count(), before);
});

test("a retry with the same Idempotency-Key gives the same photo, to its owner only", async () => {
    const headers = { "Idempotency-Key": "one-photo" };
    const url = await upload(server, owner, smallJpeg, headers);
    assert.equal(await upload(server, owner, smallJpeg, headers), url);
    const another = photoForm(await plainImage(9, 9).jpeg().toBuffer());
    await assertRefused(sendForm(server, owner, another, headers), 409, "wrong_state");
    assert.notEqual(await upload(server, await signIn(server), smallJpeg, headers), url);
});

test("a store that fails gives 503 and costs no allowance, and the 101st upload of a day is refused", async () => {
    const member = await join(server);
    const first = await upload(server, member);
    const { photoStore, log } = server.context;
    mock.method(log, "error", () => {});
    for (const name of ["write", "read"])
        mock.method(photoStore, name, () => Promise.reject(new Error("Down")));
    await assertRefused(sendForm(server, member, photoForm()), 503, "unavailable");
    assert.equal((await download(server, member, first)).status, 503);

    mock.restoreAll();
    assert.equal((await download(server, member, first)).status, 200);
    for (let count = 1; count < PHOTOS_A_DAY.max; count += 1) await upload(server, member);
    await assertRefused(sendForm(server, member, photoForm()), 429, "rate_limited");
    server.clock.advance(DAY);
    await upload(server, member);
});
