const { expo } = require("../app.json");
const { version } = require("../package.json");

const { name, slug, scheme, userInterfaceStyle, experiments } = expo;

module.exports = {
    name,
    slug,
    version,
    scheme,
    userInterfaceStyle,
    experiments,
    platforms: ["ios", "android", "web"],
    plugins: [["expo-router", { sitemap: false }]],
    web: { output: "single", favicon: require.resolve("../assets/splash.png") },
    // Unset, a browser talks to the address that served the page.
    extra: { serverUrl: process.env.GOODTURN_SERVER_URL },
};
