import { test as base, expect } from "@playwright/test";
import { startAppServer } from "./appServer.js";
import { findChromium } from "./chromium.js";
import { createSharedClock } from "./sharedClock.js";

/** What a phone holds once this member has signed in on it. */
export async function storedSession(member) {
    const { status, body } = await member.request("GET", "/members/me");
    return [
        { name: "keychain/session", value: member.token },
        { name: "signed-in-member", value: JSON.stringify(status === 200 ? body : null) },
    ];
}

export const test = base.extend({
    launchOptions: [
        ({ launchOptions }, provide) => provide({ ...launchOptions, executablePath: findChromium() }),
        { scope: "worker" },
    ],

    server: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, provide) => {
            const server = await startAppServer();
            await provide(server);
            await server.stop();
        },
        { scope: "worker", timeout: 120_000 },
    ],

    /** Moves the server's time and every phone's together. The next test starts at the real time again. */
    async clock({ browser, server }, provide) {
        await provide(createSharedClock(browser, server.clock));
        server.clock.reset();
    },

    /**
     * `openApp(member, {path, location, ...contextOptions})` opens the app on a phone of its own and gives its
     * page. With no member it is a fresh install. With no `location`, that permission is denied.
     */
    async openApp({ browser, server, clock }, provide) {
        const phones = [];
        const uncaught = [];

        await provide(async (member, { path = "/", location, ...options } = {}) => {
            const localStorage = member ? await storedSession(member) : [];
            const phone = await browser.newContext({
                baseURL: server.appUrl,
                storageState: { cookies: [], origins: [{ origin: server.appUrl, localStorage }] },
                geolocation: location && { latitude: location.lat, longitude: location.lng },
                permissions: location ? ["geolocation"] : [],
                ...options,
            });
            phones.push(phone);
            phone.on("weberror", (failure) =>
                uncaught.push(failure.error().stack || failure.error().message),
            );
            await clock.setPhone(phone);

            const page = await phone.newPage();
            await page.goto(path);
            return page;
        });

        await Promise.all(phones.map((phone) => phone.close()));
        expect(uncaught, "uncaught errors in the app").toEqual([]);
    },
});

export { expect };
