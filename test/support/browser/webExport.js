import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { runExpo } from "../../../dev/server/expo.js";

export const WEB_EXPORT = fileURLToPath(new URL("../../../.tmp/web", import.meta.url));

/** Builds the dev entry once for the whole run. Given no address, it talks to whichever server serves it. */
export default async function exportWebApp() {
    if (process.env.REUSE_EXPORT && existsSync(`${WEB_EXPORT}/index.html`)) return;

    await runExpo(["export", "--platform", "web", "--no-minify", "--output-dir", WEB_EXPORT], {
        env: { GOODTURN_SERVER_URL: undefined },
    });
}
