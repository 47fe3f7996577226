import which from "which";

const USUAL_NAMES = [
    // Chromium without its windows, which is what Playwright itself prefers. It is quicker.
    "chromium-headless-shell",
    "chromium",
    "chromium-browser",
    "google-chrome",
    "/Applications/Chromium.app/Contents/MacOS/Chromium",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function findChromium({ CHROMIUM_PATH } = process.env) {
    const names = CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_NAMES;
    const path = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!path)
        throw new Error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.");
    return path;
}
