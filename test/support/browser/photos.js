import { button } from "./steps.js";

/** Presses the button that asks for photos, and chooses these from the library. */
export async function choosePhotos(page, opener, files) {
    await button(page, opener).click();
    const chooser = page.waitForEvent("filechooser");
    await button(page, "Choose from library").click();
    await (await chooser).setFiles(files);
}

/** The bytes of each photo that the phone has shrunk and not yet sent, oldest first. */
export async function unsentPhotos(page, member) {
    const encoded = await page.evaluate(async (folder) => {
        const files = await (await globalThis.caches.open(folder)).matchAll();
        return Promise.all(files.map(async (file) => new Uint8Array(await file.arrayBuffer()).join()));
    }, `unsent-photos/${member.id}`);
    return encoded.map((bytes) => Buffer.from(bytes.split(",")));
}
