import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { exportApp } from "../../dev/server/expo.js";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const OUTPUT = `${ROOT}.tmp/phones`;

const readJson = async (path) => JSON.parse(await readFile(`${OUTPUT}/${path}`, "utf8"));

// Hermes's compiler has no build for Linux on Arm.
const hasCompiler = process.platform !== "linux" || process.arch === "x64";

await exportApp(["--source-maps", "--output-dir", OUTPUT, ...(hasCompiler ? [] : ["--no-bytecode"])], {
    cwd: ROOT,
    env: { GOODTURN_SERVER_URL: "https://goodturn.example" },
});
const { fileMetadata } = await readJson("metadata.json");

for (const platform of ["ios", "android"]) {
    test(`the ${platform} bundle holds the app, and nothing from dev/, test/, bench/ or server/`, async () => {
        const { sources } = await readJson(`${fileMetadata[platform].bundle}.map`);

        assert.ok(sources.includes("/services/phoneServices.js"));
        assert.ok(sources.includes("/app/welcome.jsx"));
        assert.deepEqual(
            sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
            [],
        );
    });
}
