import { spawn } from "node:child_process";
import { createRequire } from "node:module";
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
export const spawnExpo = (args, { env, ...options } = {}) =>
    spawn(process.execPath, [EXPO_CLI, ...args], {
        cwd: DEV_PROJECT,
        env: { ...process.env, ...SELF_CONTAINED, ...env },
        ...options,
    });
