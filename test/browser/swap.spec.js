import { expect, test } from "../support/browser/fixtures.js";
import { bubble, button, pressTab, row, sendMessage, shown } from "../support/browser/steps.js";
import { joinStreet, startChat } from "../support/members.js";

test("a swap needs an offer, and a valid one opens a chat for both members", async ({ server, openApp }) => {
    const [author, responder] = await joinStreet(server, 2);
    const post = await author.publish();
    const responses = () => author.getAll(`/posts/${post.id}/responses`);
    const authorPage = await openApp(author, { path: "/chats" });
    await expect(shown(authorPage, "No conversations yet.")).toBeVisible();

    const page = await openApp(responder);
    await row(page, post.title).click();
    await button(page, "Propose swap").click();
    const sheet = page.getByRole("dialog");
    await button(sheet, "Propose swap").click();

    await expect(sheet.getByRole("alert")).toContainText("5");
    expect(await responses()).toEqual([]);

    await sheet.getByLabel("Your offer").fill("Your year-end accounts");
    await button(sheet, "Propose swap").click();
    await sendMessage(page, "I can start on Monday.");

    expect(await responses()).toMatchObject([{ state: "pending", offerText: "Your year-end accounts" }]);
    await expect(authorPage.getByRole("tab", { name: "Chats, 1 unread" })).toBeVisible();
    await row(authorPage, `${post.title}, 1 unread`).click();
    await expect(shown(authorPage, "Your year-end accounts")).toBeVisible();
    await expect(bubble(authorPage, "I can start on Monday.")).toBeVisible();
});

test("accepting one of two swap responses matches the post and disables the other's Accept", async ({
    server,
    openApp,
}) => {
    const [author, first, second] = await joinStreet(server, 3);
    const post = await author.publish();
    await first.respond(post, "A quarter of bookkeeping");
    await second.respond(post, "One tax return");

    const page = await openApp(author, { path: `/post/${post.id}` });
    const responseWith = (hasText) => page.getByRole("listitem").filter({ hasText });
    await expect(button(responseWith("One tax return"), "Accept")).toBeEnabled();
    await button(responseWith("A quarter of bookkeeping"), "Accept").click();

    await expect(shown(page, "Matched")).toBeVisible();
    await expect(button(responseWith("One tax return"), "Accept")).toBeDisabled();
    expect(await author.get(`/posts/${post.id}`)).toMatchObject({
        state: "matched",
        acceptedCount: 1,
        pendingCount: 1,
    });
});

test("once both parties mark it completed, the response is completed and the post closed", async ({
    server,
    openApp,
}) => {
    const { author, responder, post, response } = await startChat(server);
    const authorPage = await openApp(author, { path: `/chat/${response.id}` });
    const responderPage = await openApp(responder, { path: `/chat/${response.id}` });
    const stored = () => author.get(`/responses/${response.id}`);

    await button(authorPage, "Accept").click();
    await button(responderPage, "Mark completed").click();
    await expect(shown(authorPage, /Sam marked this completed/)).toBeVisible();
    expect(await stored()).toMatchObject({ state: "accepted", post: { state: "matched" } });

    await button(authorPage, "Mark completed").click();
    await expect(shown(responderPage, "Completed")).toBeVisible();
    expect(await stored()).toMatchObject({ state: "completed", post: { state: "closed" } });

    await button(authorPage, "Back").click();
    await pressTab(authorPage, "Activity");
    await expect(authorPage.getByRole("heading", { name: "Closed" })).toBeVisible();
    await expect(row(authorPage, post.title)).toBeVisible();
});
