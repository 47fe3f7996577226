import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createInterface } from "node:readline";
import { setTimeout as pause } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const DEV_PROJECT = fileURLToPath(new URL("..", import.meta.url));

// Goodturn takes none of Expo's hosted services, so its tools need no network and no account.
const SELF_CONTAINED = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    BROWSER: "none",
};

// Expo asks its hosted API which settings of a manifest are pictures, and offline it warns of that each time a
// phone connects. The dev project has no such setting for phones: its fonts and icons are in the bundle.
const FALSE_ALARM = "Unable to resolve manifest assets";

const optionsWith = ({ env, ...options }) => ({
    cwd: DEV_PROJECT,
    env: { ...process.env, ...SELF_CONTAINED, ...env },
    ...options,
});

/** Runs an Expo command to its end, on the dev entry unless `cwd` names another project. */
export const runExpo = (args, options) =>
    promisify(execFile)(process.execPath, [EXPO_CLI, ...args], optionsWith(options));

async function untilAnswering(url) {
    while (!(await fetch(url).catch(() => null))?.ok) await pause(250);
}

/** Serves the dev entry to browsers and phones, with Fast Refresh. */
export function startBundler({ port, serverUrl }) {
    // Without a terminal of its own, Expo prints no second set of addresses and leaves Ctrl-C to us.
    const expo = spawn(
        process.execPath,
        [EXPO_CLI, "start", "--go", "--port", port],
        optionsWith({
            env: { GOODTURN_SERVER_URL: serverUrl },
            stdio: ["ignore", "pipe", "pipe"],
        }),
    );
    expo.stdout.pipe(process.stdout);
    createInterface(expo.stderr).on("line", (line) => line.includes(FALSE_ALARM) || console.error(line));
    const exited = once(expo, "exit");

    return {
        ready: untilAnswering(`http://127.0.0.1:${port}/status`),
        exited,
        stop() {
            expo.kill();
            return exited;
        },
    };
}
