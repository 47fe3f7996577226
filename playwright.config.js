const { defineConfig } = require("@playwright/test");

const UNWANTED_FEATURES = [
    // Chromium would spend over a second on each new phone's address bar.
    ...["WebUIOmniboxPopup", "WebUIOmniboxAimPopup"],
    // It would also keep starting a process for a tab that never comes.
    "SpareRendererForSitePerProcess",
    // The flag replaces Playwright's own, whose list keeps Chromium off the network and pages ready for input.
    ...["AimEnabled", "MediaRouter", "NetworkTimeServiceQuerying", "OptimizationHints", "PreconnectToSearch"],
    ...["HttpsUpgrades", "PaintHolding"],
];

module.exports = defineConfig({
    testDir: "test/browser",
    outputDir: ".tmp/browser-results",
    globalSetup: "./test/support/browser/webExport.js",
    // The server needs no compiling, and Playwright would otherwise put each of its files through Babel.
    build: { external: ["**/{dev,rules,server}/**"] },
    fullyParallel: true,
    // A journey often waits for a fade or a reply, so a third keeps two cores busy.
    workers: 3,
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    // These only bound a failure, and leave room for a busy machine.
    timeout: 120_000,
    expect: { timeout: 20_000 },
    // Projects share no server, so the sample neighbourhood that the tours load is in no journey's feed.
    // The tours are the longest tests, so they go first, on one worker that loads it once.
    projects: [
        { name: "tours", testMatch: "accessibility.spec.js", workers: 1 },
        { name: "journeys", testIgnore: "accessibility.spec.js" },
    ],
    use: {
        launchOptions: { args: [`--disable-features=${UNWANTED_FEATURES}`] },
        viewport: { width: 390, height: 844 },
        isMobile: true,
        hasTouch: true,
        locale: "en-GB",
        timezoneId: "Europe/London",
        actionTimeout: 30_000,
        screenshot: "only-on-failure",
    },
});
