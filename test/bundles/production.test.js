import assert from "node:assert/strict";
import { mkdtemp, readFile, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, describe, test } from "mocha";
import { expo, ROOT } from "../support/productionExpo.js";

const MOST_BYTES = 6_000_000;
const OUR_FONTS = ["Ionicons", "SpaceGrotesk_400Regular", "SpaceGrotesk_500Medium", "SpaceGrotesk_700Bold"];
// The router's Android code imports this for a kind of tab bar that the app does not use.
const ROUTER_FONTS = { ios: [], android: ["MaterialSymbols_400Regular"] };

// Hermes ships no compiler for Linux on Arm.
const BYTECODE = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];

describe("the production bundles", () => {
    let folder;

    before(async () => {
        folder = await mkdtemp(path.join(tmpdir(), "goodturn-bundles-"));
        await expo(["export", "--source-maps", "--dump-assetmap", "--output-dir", folder, ...BYTECODE]);
    });
    after(() => rm(folder, { recursive: true, force: true }));

    const readJson = async (name) => JSON.parse(await readFile(path.join(folder, name), "utf8"));

    async function exportOf(platform) {
        const { fileMetadata } = await readJson("metadata.json");
        return fileMetadata[platform];
    }

    async function sourcesOf(platform) {
        const { sources } = await readJson(`${(await exportOf(platform)).bundle}.map`);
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

        test(`${platform} is under 6 MB of Hermes bytecode`, async function () {
            if (BYTECODE.length > 0) this.skip();
            const { size } = await stat(path.join(folder, (await exportOf(platform)).bundle));
            console.log(`${platform}: ${size} bytes`);
            assert.ok(size < MOST_BYTES, `${size} bytes`);
        });

        test(`${platform} carries only the typefaces and the icon set in use`, async () => {
            const assetMap = await readJson("assetmap.json");
            const fonts = (await exportOf(platform)).assets
                .filter(({ ext }) => ["ttf", "otf"].includes(ext))
                .map((asset) => assetMap[path.basename(asset.path)].name);
            assert.deepEqual(fonts.sort(), [...OUR_FONTS, ...ROUTER_FONTS[platform]].sort());
        });
    }
});
