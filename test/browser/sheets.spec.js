import { expect, test } from "../support/browser/fixtures.js";
import { button } from "../support/browser/steps.js";
import { joinStreet } from "../support/members.js";

async function dragDown(page, target, distance) {
    await target.hover();
    const { x, y } = await target.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + distance, { steps: 10 });
    await page.mouse.up();
}

test("a sheet keeps its field in view as room shrinks, and drags shut with its text kept", async ({
    server,
    openApp,
}) => {
    const [author, reader] = await joinStreet(server, 2);
    const page = await openApp(reader, { path: `/post/${(await author.publish()).id}` });
    const note = page.getByLabel("Note (optional)");
    await button(page, "Report post").click();
    await note.fill("Half a thought");

    // As a keyboard would.
    await page.setViewportSize({ width: 390, height: 360 });
    await expect(note).toBeInViewport({ ratio: 1 });

    await dragDown(page, page.getByRole("heading", { name: "Report this post" }), 220);
    await expect(note).toBeHidden();
    await button(page, "Report post").click();
    await expect(note).toHaveValue("Half a thought");
});

test("a refused Publish scrolls to a missing date, though it takes no focus", async ({ server, openApp }) => {
    const [cafe] = await joinStreet(server, 1);
    const page = await openApp(cafe, { path: "/post/new?type=share", viewport: { width: 320, height: 640 } });
    await page.getByRole("radio", { name: "Food" }).click();
    for (const label of ["Title", "Quantity", "Description"])
        await page.getByLabel(label).fill("Four pots of soup");
    await button(page, "Publish").click();
    await expect(page.getByRole("alert").filter({ hasText: /^Choose a best-before time/ })).toBeInViewport();
});
