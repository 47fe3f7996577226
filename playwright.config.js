const { defineConfig } = require("@playwright/test");

module.exports = defineConfig({
    testDir: "test/browser",
    outputDir: ".tmp/browser-results",
    globalSetup: "./test/support/browser/webExport.js",
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    // These only bound a failure, and leave room for a busy machine.
    timeout: 120_000,
    expect: { timeout: 20_000 },
    // Projects share no server, so the sample neighbourhood that the tours load is in no journey's feed.
    projects: [
        { name: "journeys", testIgnore: "accessibility.spec.js" },
        { name: "tours", testMatch: "accessibility.spec.js" },
    ],
    use: {
        viewport: { width: 390, height: 844 },
        isMobile: true,
        hasTouch: true,
        locale: "en-GB",
        timezoneId: "Europe/London",
        actionTimeout: 30_000,
        screenshot: "only-on-failure",
    },
});
