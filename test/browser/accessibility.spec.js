import { readdirSync } from "node:fs";
import axe from "axe-core";
import { expect, test } from "../support/browser/fixtures.js";
import { findOverflow } from "../support/browser/overflow.js";
import { button, row } from "../support/browser/steps.js";
import { startTour, TOURS, travellerOf } from "../support/browser/tour.js";

const SMALL_PHONE = { width: 320, height: 640 };

const loadAxe = (page) => page.addScriptTag({ content: axe.source });

async function findFaults(page) {
    const violations = await page.evaluate(
        async () => (await globalThis.axe.run({ resultTypes: ["violations"] })).violations,
    );
    return violations
        .filter(({ impact }) => ["serious", "critical"].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test("the check finds a button with no name", async ({ page }) => {
    await page.setContent('<html lang="en"><title>A fault</title><button></button></html>');
    await loadAxe(page);

    expect(await findFaults(page)).toEqual(["button-name: <button></button>"]);
});

test("the tours stop at every route", () => {
    const routes = readdirSync(new URL("../../app", import.meta.url), { recursive: true })
        .filter((file) => file.endsWith(".jsx") && !file.endsWith("_layout.jsx"))
        .map((file) => `/${file.replace(/\(\w+\)\//g, "").replace(/(\/?index)?\.jsx$/, "")}`);
    const toured = Object.values(TOURS).flatMap((stops) => stops.map(([route]) => route));

    expect(new Set(toured)).toEqual(new Set(routes));
});

test("a whole card fits above the tab bar of a small phone", async ({ server, openApp }) => {
    const page = await openApp(await travellerOf(server, "maya"), { viewport: SMALL_PHONE });
    await expect(button(page, "Your matches")).toBeVisible();
    const tabBar = await page.getByRole("tablist").boundingBox();

    await expect(async () => {
        const { y, height } = await row(page, "Sourdough and rye").boundingBox();
        expect(y).toBeGreaterThan(0);
        expect(y + height).toBeLessThanOrEqual(tabBar.y);
    }).toPass();
});

for (const [name, stops] of Object.entries(TOURS)) {
    test(`the screens of ${name} have no serious fault of access, and fit a small phone`, async ({
        server,
        openApp,
    }) => {
        test.slow();
        const member = await travellerOf(server, name);
        const page = await openApp(member, { viewport: SMALL_PHONE });
        const goTo = await startTour(page, server, member);
        await loadAxe(page);

        for (const stop of stops) {
            await test.step(JSON.stringify(stop), async () => {
                await goTo(stop);
                expect.soft(await findFaults(page), "faults").toEqual([]);
                expect.soft(await findOverflow(page), "overflow").toEqual([]);
            });
        }
    });
}
