import { expect, test } from "../support/browser/fixtures.js";
import { fillFeed, MOST_ROWS, mountedRows, scrollFeedToEnd } from "../support/browser/longLists.js";
import { button, row } from "../support/browser/steps.js";
import { joinStreet } from "../support/members.js";

const LENGTH = 120;

test("a long feed has at most 40 rows mounted, and keeps its place behind a post", async ({
    server,
    openApp,
}) => {
    const [author, reader] = await joinStreet(server, 2);
    await fillFeed(server, await author.publish(), LENGTH);
    const page = await openApp(reader);
    expect(await scrollFeedToEnd(page, LENGTH)).toBeLessThanOrEqual(MOST_ROWS);

    const title = `Post #${LENGTH}`;
    await row(page, title).click();
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    expect(await mountedRows(page).count()).toBeLessThanOrEqual(MOST_ROWS);

    await button(page, "Back").click();
    await expect(row(page, title)).toBeInViewport();
});
