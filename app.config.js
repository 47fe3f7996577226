const { APP_LINK_PREFIX } = require("@goodturn/rules/links");

const appLinksOn = (host) => ({
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [
        { scheme: "https", host, path: APP_LINK_PREFIX },
        { scheme: "https", host, pathPrefix: `${APP_LINK_PREFIX}/` },
    ],
});

// Adds the build settings to app.json: the server that this build talks to, and its Google Maps keys.
module.exports = ({ config }) => {
    const address = URL.parse(process.env.GOODTURN_SERVER_URL);
    if (address?.protocol !== "https:") {
        throw new Error(
            "Set GOODTURN_SERVER_URL to your server's https address, such as https://goodturn.example.",
        );
    }
    const host = address.hostname;
    const iosGoogleMapsApiKey = process.env.GOODTURN_MAPS_KEY_IOS;
    const androidGoogleMapsApiKey = process.env.GOODTURN_MAPS_KEY_ANDROID;

    return {
        ...config,
        // With the server's association files, these give the app its domain's passkeys and links.
        ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
        android: { ...config.android, intentFilters: [appLinksOn(host)] },
        plugins: [...config.plugins, ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }]],
        extra: {
            ...config.extra,
            serverUrl: address.origin,
            hasMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
        },
    };
};
