// Adds the build settings to app.json: the server that this build talks to, and its Google Maps keys.
module.exports = ({ config }) => {
    const address = URL.parse(process.env.GOODTURN_SERVER_URL);
    if (address?.protocol !== "https:") {
        throw new Error(
            "Set GOODTURN_SERVER_URL to your server's https address, such as https://goodturn.example.",
        );
    }
    const iosGoogleMapsApiKey = process.env.GOODTURN_MAPS_KEY_IOS;
    const androidGoogleMapsApiKey = process.env.GOODTURN_MAPS_KEY_ANDROID;

    return {
        ...config,
        plugins: [...config.plugins, ["react-native-maps", { iosGoogleMapsApiKey, androidGoogleMapsApiKey }]],
        extra: {
            ...config.extra,
            serverUrl: address.origin,
            hasMapsKey: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) },
        },
    };
};
