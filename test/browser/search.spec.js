import { expect, test } from "../support/browser/fixtures.js";
import { join, newStreet } from "../support/members.js";
import { kindsOf } from "../support/notices.js";
import { itemPost } from "../support/posts.js";

test("a café saves a search, finds and invites a bookkeeper, and hears of a new post", async ({
    server,
    openApp,
}) => {
    const street = newStreet();
    const owner = await join(server, street);
    const bookkeeper = await join(server, {
        ...street,
        businessName: "Nair & Co",
        servicesOffered: "VAT returns",
    });
    const swap = await owner.publish();
    const page = await openApp(owner);
    const button = (name) => page.getByRole("button", { name, exact: true });

    await button("Search").click();
    await page.getByRole("searchbox").pressSequentially("cafe chairs");
    await expect(page.getByText("No posts for “cafe chairs”")).toBeVisible();
    await button("Save this search").click();
    await expect(button("Remove saved search")).toBeVisible();

    await page.getByRole("searchbox").fill("books");
    await button(/Nair & Co/).click();
    await button("Invite to my post").click();
    await button(`Invite to ${swap.title}`).click();
    await expect(page.getByText("Invited")).toBeVisible();
    expect(await kindsOf(bookkeeper)).toEqual(["invited"]);

    const chairs = await bookkeeper.publish(itemPost());
    await server.runQueuedJobs();
    await page.goto("/screens/updates");
    await button(/Nair & Co posted something you searched for/).click();
    await expect(page).toHaveURL(`/post/${chairs.id}`);
});
