import { PHOTO_BYTES } from "@goodturn/rules/photos";
import sharp from "sharp";
import { expect, test } from "../support/browser/fixtures.js";
import { goOffline, goOnline } from "../support/browser/network.js";
import { choosePhotos, unsentPhotos } from "../support/browser/photos.js";
import { button, shown } from "../support/browser/steps.js";
import { startChat } from "../support/members.js";
import { colourAt, noise, plainImage, sidewaysShot } from "../support/photos.js";

const asFile = async (image, format = "jpeg") => ({
    name: `shot.${format}`,
    mimeType: `image/${format}`,
    buffer: await image.toFormat(format).toBuffer(),
});

const loadedImageIn = (locator) => locator.locator("img[src^='blob:']");

test("any picture becomes an upright JPEG under 1 MB, outlives a failed upload, and joins the gallery", async ({
    server,
    openApp,
}) => {
    test.slow();
    const { author, post } = await startChat(server);
    const page = await openApp(author, { path: `/post/new?from=${post.id}` });
    await page.route("**/photos", (route) => route.abort());
    await choosePhotos(page, "Add photos", [
        await asFile(sidewaysShot()),
        await asFile(plainImage(8000, 500)),
        await asFile(plainImage(301, 100, "transparent").extend({ bottom: 100, background: "red" }), "png"),
        await asFile(noise(1600, 1600)),
    ]);
    await button(page, "Not sent. Upload photo 4 again").waitFor();

    const kept = await unsentPhotos(page, author);
    expect(await Promise.all(kept.map((bytes) => sharp(bytes).metadata()))).toMatchObject([
        { format: "jpeg", width: 1200, height: 1600 },
        { format: "jpeg", width: 1600, height: 100 },
        { format: "jpeg", width: 301, height: 200 },
        { format: "jpeg" },
    ]);
    const [portrait, , logo, noisy] = kept;
    expect((await sharp(portrait).metadata()).exif).toBeUndefined();
    expect(await colourAt(portrait, 1190, 10)).toEqual([1, 0, 0]);
    expect(await colourAt(logo, 150, 20)).toEqual([1, 1, 1]);
    expect(await colourAt(logo, 150, 180)).toEqual([1, 0, 0]);
    expect(noisy.length).toBeLessThan(PHOTO_BYTES);

    await page.unroute("**/photos");
    await page.reload();
    await button(page, "Publish").click();
    await button(page, "Photo 1 of 4").click();
    await button(page, "Next photo").click();
    await expect(shown(page, "2 of 4")).toBeVisible();
    await expect.poll(() => unsentPhotos(page, author)).toEqual([]);
});

test("a photo sent offline survives a restart, arrives once, and can then be seen offline", async ({
    server,
    openApp,
}) => {
    const { author, responder, response } = await startChat(server);
    const sender = await openApp(responder, { path: `/chat/${response.id}` });
    await expect(button(sender, "Add a photo")).toBeVisible();
    await goOffline(sender);
    await choosePhotos(sender, "Add a photo", await asFile(plainImage(800, 600)));
    await button(sender, "Send").click();
    await expect(sender.getByRole("article")).toContainText("Sending");
    await sender.reload();
    await expect(loadedImageIn(sender.getByRole("article"))).toBeVisible();

    await goOnline(sender);
    await expect(sender.getByRole("article")).toContainText("Sent");
    expect(await author.getAll(`/conversations/${response.id}/messages`)).toMatchObject([{ kind: "photo" }]);

    const receiver = await openApp(author, { path: `/chat/${response.id}` });
    await expect(loadedImageIn(receiver.getByRole("article"))).toBeVisible();
    await goOffline(receiver);
    await receiver.reload();
    await button(receiver, "Photo").click();
    await expect(loadedImageIn(receiver.getByRole("dialog"))).toBeVisible();
});
