import { expect, test } from "../support/browser/fixtures.js";
import { button, pressTab, shown } from "../support/browser/steps.js";
import { joinStreet, startChat } from "../support/members.js";
import { joinAsModerator, reportPost } from "../support/moderation.js";
import { itemPost } from "../support/posts.js";

const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();

test("blocking: their posts leave the feed and they cannot respond, until unblocked", async ({
    server,
    openApp,
}) => {
    const [ana, ben] = await joinStreet(server, 2);
    await ben.update({ businessName: "Ben's Bikes" });
    const [anasPost, bensPost] = [await ana.publish(), await ben.publish(itemPost())];
    const anasPage = await openApp(ana);
    const bensPage = await openApp(ben, { path: `/post/${anasPost.id}` });
    await expect(button(bensPage, "Propose swap")).toBeEnabled();

    await shown(anasPage, bensPost.title).click();
    await button(anasPage, /Member since/).click();
    await button(anasPage, "Block member").click();
    await button(anasPage, "Block").click();

    await expect(shown(anasPage, anasPost.title)).toBeVisible();
    await expect(anasPage.getByText(bensPost.title)).toHaveCount(0);
    await expect(shown(bensPage, "This post is no longer available.")).toBeVisible();
    const refused = await ben.request("POST", `/posts/${anasPost.id}/responses`, {
        offerText: "A bike service",
    });
    expect(refused.status).toBe(404);

    await pressTab(anasPage, "Profile");
    await button(anasPage, "Blocked members").click();
    await button(anasPage.getByRole("article"), "Unblock").click();
    await button(anasPage.getByRole("dialog"), "Unblock").click();
    await expect(shown(anasPage, "You haven't blocked anyone.")).toBeVisible();
    await expect(button(bensPage, "Propose swap")).toBeEnabled();
});

test("auto-hide: a third report hides a post and queues it, and Dismiss brings it back", async ({
    server,
    openApp,
}) => {
    const [author, reporter, ...others] = await joinStreet(server, 4);
    const post = await author.publish(itemPost({ title: "Genuine designer watches" }));
    for (const other of others) await reportPost(other, post);
    const stateNow = async () => (await author.get(`/posts/${post.id}`)).state;

    const page = await openApp(reporter, { path: `/post/${post.id}` });
    await button(page, "Report post").click();
    await choose(page, "Unsafe or a scam");
    await button(page, "Send report").click();
    await expect(shown(page, "This post is no longer available.")).toBeVisible();
    expect(await stateNow()).toBe("hidden");

    const desk = await openApp(await joinAsModerator(server), { path: "/profile" });
    await button(desk, "Moderation").click();
    const card = desk.getByRole("article").filter({ hasText: post.title });
    await expect(card).toContainText(/3 reports.*Hidden.*Unsafe or a scam/);

    await button(card, "Dismiss").click();
    await button(desk.getByRole("dialog"), "Dismiss").click();
    await expect(card).toHaveCount(0);
    expect(await stateNow()).toBe("open");
});

test("a message reported from a chat leads to a suspension that the member sees at once", async ({
    server,
    openApp,
}) => {
    const { author, responder, response } = await startChat(server);
    const socket = await responder.connect();
    for (const body of ["Good morning", "Pay up or else"]) await socket.say(response.id, body);
    const offendersPage = await openApp(responder);

    const page = await openApp(author, { path: `/chat/${response.id}` });
    await button(page, "Report member").click();
    await choose(page, "Offensive or abusive");
    await page.getByRole("checkbox", { name: /Pay up or else/ }).click();
    await page.getByRole("switch", { name: "Block them too" }).click();
    await button(page, "Send report").click();
    await expect(page).toHaveURL("/");

    const desk = await openApp(await joinAsModerator(server), { path: "/screens/moderation" });
    const card = desk.getByRole("article").filter({ hasText: "Pay up or else" });
    await expect(card).not.toContainText("Good morning");
    await button(card, "Suspend member").click();
    await desk.getByRole("textbox", { name: "Reason" }).fill("You threatened a neighbour.");
    await button(desk, "Suspend").click();

    await expect(shown(offendersPage, /You threatened a neighbour/)).toContainText("help@goodturn.test");
});
