import { expect, test } from "../support/browser/fixtures.js";
import { join, joinStreet, newStreet, startChat } from "../support/members.js";
import { inboxOf, urgentPost } from "../support/notices.js";

test("the bell follows the socket, and an update opens its screen and is read", async ({
    server,
    openApp,
}) => {
    const [owner, barber] = await joinStreet(server, 2);
    await barber.update({ businessName: "Fade Barbers" });
    const page = await openApp(owner, { path: "/profile" });
    const button = (name) => page.getByRole("button", { name, exact: true });
    await expect(button("Updates")).toBeVisible();

    await barber.respond(await owner.publish());
    const post = await barber.publish(urgentPost(server));
    await server.runQueuedJobs();
    await button("Updates, 2 new").click();
    await expect(button(/^New, Fade Barbers proposed a swap/)).toBeVisible();

    await button(/^New, Fade Barbers needs urgent help/).click();
    await expect(page).toHaveURL(`/post/${post.id}`);
    await page.goBack();
    await button("Back").click();
    await expect(button("Updates")).toBeVisible();
});

test("unsubscribing from a mail moves the switch in the open app", async ({ server, openApp }) => {
    const { author } = await startChat(server);
    await server.runQueuedJobs();
    const page = await openApp(author, { path: "/screens/notifications" });
    await expect(page.getByRole("switch", { name: "Responses" })).toBeChecked();

    const [path] = /\/unsubscribe\/\S+/.exec(inboxOf(server, author)[0].text);
    const webPage = await openApp(null, { path: server.url + path });
    await webPage.getByRole("button", { name: "Unsubscribe" }).click();
    await expect(webPage.getByRole("heading", { name: "You're unsubscribed" })).toBeVisible();
    await expect(page.getByRole("switch", { name: "Responses" })).not.toBeChecked();
});

test("an invitation leads to a page that offers the app and names no member", async ({ server, openApp }) => {
    const member = await join(server, newStreet());
    const page = await openApp(member, {
        path: "/profile",
        permissions: ["clipboard-read", "clipboard-write"],
    });
    await page.getByRole("button", { name: "Invite a neighbour" }).click();
    await expect(page.getByText("Link copied")).toBeVisible();

    const link = new URL((await page.evaluate(() => navigator.clipboard.readText())).split(" ").at(-1));
    await page.goto(server.url + link.pathname);
    await expect(page.getByRole("link", { name: "Open Goodturn" })).toHaveAttribute("href", "goodturn:///");
    await expect(page.locator("body")).not.toContainText("Corner Café");
});
