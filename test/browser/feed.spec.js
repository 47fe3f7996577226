import { MINUTE } from "@goodturn/rules/time";
import { expect, test } from "../support/browser/fixtures.js";
import { button, pressTab, publishPost, row, shown } from "../support/browser/steps.js";
import { join, joinStreet, newStreet, northOf } from "../support/members.js";

const EMPTY_FEED = "No posts near you yet. Be the first.";

test("a share from 2 km away is in a 3 km feed, and leaves it when the radius becomes 1 km", async ({
    server,
    openApp,
}) => {
    const street = newStreet();
    const giver = await openApp(await join(server, northOf(street, 2)));
    const neighbour = await openApp(await join(server, street));
    await expect(shown(neighbour, EMPTY_FEED)).toBeVisible();

    await publishPost(giver, ["Share", "Item"], {
        Title: "Pine shelves",
        Description: "Taken down carefully, with their brackets.",
        Quantity: "4 shelves",
    });
    await pressTab(neighbour, "Home");
    await expect(row(neighbour, "Pine shelves")).toContainText("2.0 km");

    await pressTab(neighbour, "Profile");
    await row(neighbour, "Location and radius").click();
    await neighbour.getByRole("radio", { name: "1 km", exact: true }).click();
    await button(neighbour, "Save").click();
    await pressTab(neighbour, "Home");

    await expect(shown(neighbour, EMPTY_FEED)).toBeVisible();
    await expect(row(neighbour, "Pine shelves")).toBeHidden();
});

test("food leaves the feed at its best-before time, and its author finds it under Expired", async ({
    server,
    openApp,
    clock,
}) => {
    const [author, other] = await joinStreet(server, 2);
    // Time stands still on a whole minute, so that typing takes none of the one that the food has.
    await clock.stopOnTheMinute();
    const inOneMinute = new Date(clock.now().getTime() + MINUTE).toISOString().slice(0, 16);
    const baker = await openApp(author, { timezoneId: "UTC" });

    await publishPost(baker, ["Share", "Food"], {
        Title: "Warm croissants",
        Description: "The last of this morning's bake.",
        Quantity: "A dozen",
        "Best before": inOneMinute,
    });
    const neighbour = await openApp(other);
    await expect(row(neighbour, "Warm croissants")).toBeVisible();

    await clock.advance(2 * MINUTE);
    await button(baker, "Back").click();
    for (const page of [neighbour, baker]) {
        await pressTab(page, "Home");
        await expect(shown(page, EMPTY_FEED)).toBeVisible();
    }

    await pressTab(baker, "Activity");
    await expect(baker.getByRole("heading", { name: "Expired" })).toBeVisible();
    await expect(row(baker, "Warm croissants")).toBeVisible();
});
