const { APP_LINK_PREFIX } = require("@goodturn/rules/links");
const { withXcodeProject } = require("expo/config-plugins");

// Hermes leaves a megabyte of debugging tables in the bundle unless it writes a source map, as it does for Android.
const withIosSourceMap = (config) =>
    withXcodeProject(config, (project) => {
        const file = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
        project.modResults.addBuildProperty("SOURCEMAP_FILE", file, "Release");
        return project;
    });

const appLinksOn = (host) => ({
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [
        { scheme: "https", host, path: APP_LINK_PREFIX },
        { scheme: "https", host, pathPrefix: `${APP_LINK_PREFIX}/` },
    ],
});

function optionalSetting(name, pattern, example) {
    const value = process.env[name] || undefined;
    if (value && !pattern.test(value)) throw new Error(`Set ${name} to something like ${example}.`);
    return value;
}

// Adds the build settings, which docs/building-for-phones.md lists, to app.json.
module.exports = ({ config }) => {
    const address = URL.parse(process.env.GOODTURN_SERVER_URL);
    if (address?.protocol !== "https:") {
        throw new Error(
            "Set GOODTURN_SERVER_URL to your server's https address, such as https://goodturn.example.",
        );
    }
    const host = address.hostname;
    // Android allows no hyphen in an identifier, and iOS no underscore.
    const appId = optionalSetting(
        "GOODTURN_APP_ID",
        /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
        "org.example.goodturn",
    );
    const buildNumber = optionalSetting("GOODTURN_BUILD_NUMBER", /^[1-9]\d{0,8}$/, "12") ?? "1";
    const iosGoogleMapsApiKey = process.env.GOODTURN_MAPS_KEY_IOS;
    const androidGoogleMapsApiKey = process.env.GOODTURN_MAPS_KEY_ANDROID;

    return {
        ...config,
        ios: {
            ...config.ios,
            bundleIdentifier: appId ?? config.ios.bundleIdentifier,
            buildNumber,
            // With the server's association files, these give the app its domain's passkeys and links.
            associatedDomains: [`applinks:${host}`, `webcredentials:${host}`],
        },
        android: {
            ...config.android,
            package: appId ?? config.android.package,
            versionCode: Number(buildNumber),
            intentFilters: [appLinksOn(host)],
        },
        plugins: [
            ...config.plugins,
            withIosSourceMap,
            ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
        ],
        extra: {
            ...config.extra,
            serverUrl: address.origin,
            hasMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
        },
    };
};
