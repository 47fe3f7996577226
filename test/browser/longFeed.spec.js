import { expect, test } from "../support/browser/fixtures.js";
import { fillFeed, MOST_ROWS, mountedRows, scrollFeedToEnd } from "../support/browser/longLists.js";
import { button, row } from "../support/browser/steps.js";
import { joinStreet } from "../support/members.js";
import { itemPost } from "../support/posts.js";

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

test("cards as tall as large text makes them can be scrolled to the last", async ({ server, openApp }) => {
    const [author, reader] = await joinStreet(server, 2);
    const post = await author.publish(itemPost());
    await fillFeed(server, post, 28, { quantity: "Wide ".repeat(180) });
    const page = await openApp(reader, { viewport: { width: 320, height: 640 } });

    await scrollFeedToEnd(page, 28);
    await row(page, "Post #28").click();
    await expect(page.getByRole("heading", { name: "Post #28" })).toBeVisible();
});
