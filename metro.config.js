const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// The project is the folder that Expo runs in, so that another entry point can reuse this file.
module.exports = withNativeWind(getDefaultConfig(process.cwd()), {
    input: path.join(__dirname, "app/globals.css"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
});
