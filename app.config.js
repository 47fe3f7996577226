// Adds the one build setting to app.json: the address of the server that this build talks to.
module.exports = ({ config }) => {
    const address = URL.parse(process.env.GOODTURN_SERVER_URL);
    if (address?.protocol !== "https:") {
        throw new Error(
            "Set GOODTURN_SERVER_URL to your server's https address, such as https://goodturn.example.",
        );
    }
    return { ...config, extra: { ...config.extra, serverUrl: address.origin } };
};
