import { once } from "node:events";
import { existsSync } from "node:fs";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { spawnExpo } from "../../../dev/server/expo.js";

export const WEB_EXPORT = fileURLToPath(new URL("../../../.tmp/web", import.meta.url));

/** Builds the dev entry once for the whole run. Given no address, it talks to whichever server serves it. */
export default async function exportWebApp() {
    if (process.env.REUSE_EXPORT && existsSync(`${WEB_EXPORT}/index.html`)) return;

    const expo = spawnExpo(["export", "--platform", "web", "--no-minify", "--output-dir", WEB_EXPORT], {
        env: { GOODTURN_SERVER_URL: undefined },
    });
    const [[exitCode], ...output] = await Promise.all([
        once(expo, "close"),
        text(expo.stdout),
        text(expo.stderr),
    ]);
    if (exitCode !== 0) throw new Error(`The web export failed.\n${output.join("")}`);
}
