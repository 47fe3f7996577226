import assert from "node:assert/strict";
import path from "node:path";
import { test } from "mocha";
import sharp from "sharp";
import { expo, ROOT, SERVER_URL } from "../support/productionExpo.js";

/** The config with every plugin applied, as the native projects would get it. */
const resolveConfig = async (settings) =>
    JSON.parse((await expo(["config", "--type", "introspect", "--json"], settings)).stdout);

const usual = await resolveConfig();
const { extra, ios, android } = usual;

test("a missing or malformed build setting stops the build, and is named", async () => {
    for (const [name, value] of [
        ["GOODTURN_SERVER_URL", ""],
        ["GOODTURN_SERVER_URL", "http://goodturn.example"],
        ["GOODTURN_APP_ID", "org.high-street.goodturn"],
        ["GOODTURN_BUILD_NUMBER", "1.2"],
    ]) {
        await assert.rejects(expo(["config"], { [name]: value }), new RegExp(`Set ${name}`));
    }
});

test("the settings reach both platforms, and the map is on for each that has a key", async () => {
    const own = await resolveConfig({
        GOODTURN_APP_ID: "org.example.goodturn",
        GOODTURN_BUILD_NUMBER: "12",
        GOODTURN_MAPS_KEY_IOS: "a-key",
        GOODTURN_MAPS_KEY_ANDROID: "",
    });
    assert.equal(own.ios.bundleIdentifier, "org.example.goodturn");
    assert.equal(own.android.package, "org.example.goodturn");
    assert.deepEqual([own.ios.infoPlist.CFBundleVersion, own.android.versionCode], ["12", 12]);
    assert.deepEqual(own.extra.hasMapsKey, { ios: true, android: false });
    assert.equal(own.ios.infoPlist.GMSApiKey, "a-key");
});

test("the app has its own name, identifier and server", () => {
    assert.equal(ios.infoPlist.CFBundleDisplayName, "Goodturn");
    assert.deepEqual([ios.bundleIdentifier, android.package], ["app.goodturn", "app.goodturn"]);
    assert.equal(extra.serverUrl, SERVER_URL);
});

test("its English pages are not mirrored on a right-to-left phone", () => {
    const strings = usual._internal.modResults.android.strings.resources.string;
    assert.equal(strings.find(({ $ }) => $.name === "ExpoLocalization_supportsRTL")._, "false");
    assert.equal(ios.infoPlist.ExpoLocalization_supportsRTL, false);
});

test("the icons are 1024 px square: opaque for Apple, and a cut-out for Android to tint", async () => {
    const { foregroundImage, monochromeImage } = android.adaptiveIcon;
    for (const file of [usual.icon, foregroundImage, monochromeImage]) {
        const picture = sharp(path.join(ROOT, file));
        const [{ width, height }, { isOpaque }] = await Promise.all([picture.metadata(), picture.stats()]);
        assert.deepEqual([width, height, isOpaque], [1024, 1024, file === usual.icon], file);
    }
});

test("it claims the server's domain for passkeys, and only its own links there", () => {
    assert.deepEqual(ios.entitlements, {
        "com.apple.developer.associated-domains": [
            "applinks:goodturn.example",
            "webcredentials:goodturn.example",
        ],
    });
    const [{ autoVerify, data }] = android.intentFilters;
    assert.equal(autoVerify, true);
    assert.deepEqual(
        data.map(({ host, path: whole, pathPrefix }) => host + (whole ?? pathPrefix)),
        ["goodturn.example/open", "goodturn.example/open/"],
    );
});

test("it asks only for the permissions that it uses", () => {
    const asked = usual._internal.modResults.android.manifest.manifest["uses-permission"]
        .filter(({ $ }) => $["tools:node"] !== "remove")
        .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
    assert.deepEqual(asked.sort(), [
        "ACCESS_COARSE_LOCATION",
        "ACCESS_FINE_LOCATION",
        "INTERNET",
        "VIBRATE",
        "WRITE_EXTERNAL_STORAGE",
    ]);
    assert.deepEqual(
        Object.keys(ios.infoPlist)
            .filter((key) => key.endsWith("UsageDescription"))
            .sort(),
        ["NSCameraUsageDescription", "NSLocationWhenInUseUsageDescription", "NSPhotoLibraryUsageDescription"],
    );
});

test("its data stays out of Android's backups, and off plain HTTP", () => {
    assert.equal(android.allowBackup, false);
    assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});
