import path from "node:path";
import { runExpo } from "../../dev/server/expo.js";

export const ROOT = path.join(import.meta.dirname, "../..");
export const SERVER_URL = "https://goodturn.example";

/** Runs an Expo command on the production entry, with these build settings. */
export const expo = (args, settings) =>
    runExpo(args, { cwd: ROOT, env: { GOODTURN_SERVER_URL: SERVER_URL, ...settings } });
