const { availableParallelism } = require("node:os");
const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// These ship as ES modules or JSX, so Babel has to see them as well as those that Expo's preset names.
const UNCOMPILED_PACKAGES = ["nativewind", "supercluster", "kdbush"];

const screensOn = (platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/test/app"],
    testMatch: ["**/*.test.js?(x)"],
    setupFilesAfterEnv: ["<rootDir>/test/support/app/setup.js"],
    // Globals are slow to reach in Jest's sandbox, and React reaches for these in every render.
    sandboxInjectedGlobals: ["Array", "Error", "Map", "Object", "Set", "Symbol"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
        pattern.replace("(?!(", `(?!(${UNCOMPILED_PACKAGES.join("|")}|`),
    ),
});

// The app's stores and network clients with no screen, mostly against the real server.
const client = {
    displayName: "client",
    testEnvironment: "node",
    roots: ["<rootDir>/test/client"],
    testMatch: ["**/*.test.js"],
    transform: { "\\.js$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }] },
};

module.exports = {
    projects: [screensOn("ios"), screensOn("android"), client],
    // Jest would leave one core idle. Past four, workers mostly compile the same files as each other.
    maxWorkers: Math.min(4, availableParallelism()),
    // Each file leaves a copy of React Native behind, which would add up to gigabytes.
    workerIdleMemoryLimit: "1GB",
    // A file's first test also compiles every screen that it reaches.
    testTimeout: 300_000,
};
