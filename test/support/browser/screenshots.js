import { mkdir } from "node:fs/promises";
import sharp from "sharp";

const FOLDER = ".tmp/screenshots";

async function capture(page, colorScheme) {
    await page.emulateMedia({ colorScheme });
    // The app redraws over a few frames, and is done when two pictures in a row agree.
    let previous = Buffer.alloc(0);
    for (let attempt = 0; attempt < 10; attempt += 1) {
        const picture = await page.screenshot({ animations: "disabled", scale: "css" });
        if (picture.equals(previous)) break;
        previous = picture;
    }
    return previous;
}

/** Saves the page in light and dark, side by side, as .tmp/screenshots/NAME.png. */
export async function saveScreenshot(page, name) {
    const dark = await capture(page, "dark");
    const light = await capture(page, "light");
    await mkdir(FOLDER, { recursive: true });
    await sharp([light, dark], { join: { across: 2, shim: 8, background: "grey" } }).toFile(
        `${FOLDER}/${name}.png`,
    );
}
