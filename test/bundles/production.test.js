import assert from "node:assert/strict";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { runExpo } from "../../dev/server/expo.js";

const ROOT = path.join(import.meta.dirname, "../..");
const SERVER_URL = "https://goodturn.example";

// Hermes ships no compiler for Linux on Arm.
const BYTECODE = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

const expo = (args, serverUrl = SERVER_URL, settings = {}) =>
    runExpo(args, { cwd: ROOT, env: { GOODTURN_SERVER_URL: serverUrl, ...settings } });

describe("the production bundles", () => {
    let folder;

    before(async () => {
        folder = await mkdtemp(path.join(tmpdir(), "goodturn-bundles-"));
        await expo(["export", "--source-maps", "--output-dir", folder, ...BYTECODE]);
    });
    after(() => rm(folder, { recursive: true, force: true }));

    async function sourcesOf(platform) {
        const scripts = path.join(folder, "_expo/static/js", platform);
        const map = (await readdir(scripts)).find((name) => name.endsWith(".map"));
        const { sources } = JSON.parse(await readFile(path.join(scripts, map), "utf8"));
        return sources.map((source) => source.replace(ROOT, "").replace(/^\//, ""));
    }

    for (const platform of ["ios", "android"]) {
        test(`${platform} holds the screens and the phone's services, and nothing for development`, async () => {
            const sources = await sourcesOf(platform);
            assert.ok(sources.includes("app/welcome.jsx"));
            assert.ok(sources.includes("services/phoneServices.js"));
            assert.deepEqual(
                sources.filter((source) => /^(dev|test|bench|server)\//.test(source)),
                [],
            );
        });
    }
});

describe("the production settings", () => {
    test("refuse a server address that is missing or not https", async () => {
        for (const address of ["", "http://goodturn.example"]) {
            await assert.rejects(expo(["config"], address), /Set GOODTURN_SERVER_URL/);
        }
    });

    test("claim the server's domain for passkeys, and only the app's own links on it", async () => {
        const { ios, android } = JSON.parse((await expo(["config", "--json"])).stdout);
        assert.deepEqual(ios.associatedDomains, [
            "applinks:goodturn.example",
            "webcredentials:goodturn.example",
        ]);
        const [{ autoVerify, data }] = android.intentFilters;
        assert.equal(autoVerify, true);
        assert.deepEqual(
            data.map(({ host, path, pathPrefix }) => host + (path ?? pathPrefix)),
            ["goodturn.example/open", "goodturn.example/open/"],
        );
    });

    test("turn the map on for each platform that has a key", async () => {
        const keys = { GOODTURN_MAPS_KEY_IOS: "a-key", GOODTURN_MAPS_KEY_ANDROID: "" };
        const { stdout } = await expo(["config", "--type", "introspect", "--json"], SERVER_URL, keys);
        const { extra, ios } = JSON.parse(stdout);

        assert.deepEqual(extra.hasMapsKey, { ios: true, android: false });
        assert.equal(ios.infoPlist.GMSApiKey, "a-key");
    });

    test("carry the address, ask only for what the app uses, and keep its data out of backups", async () => {
        const { stdout } = await expo(["config", "--type", "introspect", "--json"]);
        const { extra, ios, android } = JSON.parse(stdout);

        assert.equal(extra.serverUrl, SERVER_URL);
        assert.equal(android.allowBackup, false);
        assert.doesNotMatch(android.permissions.join(), /RECORD_AUDIO|BACKGROUND|ALERT_WINDOW/);
        assert.deepEqual(
            Object.keys(ios.infoPlist)
                .filter((key) => key.endsWith("UsageDescription"))
                .sort(),
            [
                "NSCameraUsageDescription",
                "NSLocationWhenInUseUsageDescription",
                "NSPhotoLibraryUsageDescription",
            ],
        );
    });
});
