import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { text } from "node:stream/consumers";
import { setTimeout as pause } from "node:timers/promises";
import { fileURLToPath } from "node:url";

const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");
const DEV_PROJECT = fileURLToPath(new URL("..", import.meta.url));

// Goodturn takes none of Expo's hosted services, so its tools need no network and no account.
const SELF_CONTAINED = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    BROWSER: "none",
};

/** Runs Expo's command line, on the dev entry unless `cwd` names another project. */
const spawnExpo = (args, { env, ...options }) =>
    spawn(process.execPath, [EXPO_CLI, ...args], {
        cwd: DEV_PROJECT,
        env: { ...process.env, ...SELF_CONTAINED, ...env },
        ...options,
    });

export async function exportApp(args, options) {
    const expo = spawnExpo(["export", ...args], options);
    const [[exitCode], ...output] = await Promise.all([
        once(expo, "close"),
        text(expo.stdout),
        text(expo.stderr),
    ]);
    if (exitCode !== 0) throw new Error(`The export failed.\n${output.join("")}`);
}

async function untilAnswering(url) {
    while (!(await fetch(url).catch(() => null))?.ok) await pause(250);
}

/** Serves the dev entry to browsers and phones, with Fast Refresh. */
export function startBundler({ port, serverUrl }) {
    // Without a terminal of its own, Expo prints no second set of addresses and leaves Ctrl-C to us.
    const expo = spawnExpo(["start", "--go", "--port", port], {
        env: { GOODTURN_SERVER_URL: serverUrl },
        stdio: ["ignore", "pipe", "inherit"],
    });
    expo.stdout.pipe(process.stdout);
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
