import { buffer } from "node:stream/consumers";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "../support/browser/fixtures.js";
import { bubble, button, pressTab, shown, signInByEmail } from "../support/browser/steps.js";
import { join, latestCode, newStreet, startChat } from "../support/members.js";

async function fitAuthenticator(page) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("WebAuthn.enable");
    await devTools.send("WebAuthn.addVirtualAuthenticator", {
        options: {
            protocol: "ctap2",
            transport: "internal",
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
        },
    });
}

test("a member adds a passkey, signs in with it, and removes it", async ({ server, openApp }) => {
    const member = await join(server, newStreet());
    const page = await openApp();
    await fitAuthenticator(page);
    await signInByEmail(page, server, member.email);
    await button(page, "Add a passkey").click();
    await expect(shown(page, "Skip the code next time")).toBeHidden();

    await pressTab(page, "Profile");
    await button(page, "Sign out everywhere").click();
    await button(page, "Sign out").last().click();
    await button(page, "Sign in with a passkey").click();
    expect((await member.request("GET", "/members/me")).status).toBe(401);

    await pressTab(page, "Profile");
    await button(page, "Passkeys").click();
    await button(page, "Add a passkey").click();
    await expect(shown(page, "This phone already has a passkey for your account.")).toBeVisible();
    await button(page, "Remove Passkey").click();
    await button(page, "Remove").click();
    await expect(shown(page, "You have no passkeys yet.")).toBeVisible();
});

test("a member who requests deletion is signed out, and the purge removes their posts", async ({
    server,
    openApp,
}) => {
    const { author, responder, post, response } = await startChat(server);
    const socket = await author.connect();
    await socket.say(response.id, "The side door is open");
    const neighbourPage = await openApp(responder, { path: `/chat/${response.id}` });
    await expect(bubble(neighbourPage, "The side door is open")).toBeVisible();

    const page = await openApp(author, { path: "/profile" });
    const [download] = await Promise.all([
        page.waitForEvent("download"),
        button(page, "Download my data").click(),
    ]);
    const files = unzipSync(await buffer(await download.createReadStream()));
    expect(JSON.parse(strFromU8(files["data.json"]))).toMatchObject({ posts: [{ title: post.title }] });

    await button(page, "Request data deletion").click();
    await button(page, "Delete my account").click();
    await button(page, "Delete").click();
    await expect(page.getByText("Your account is being deleted")).toBeVisible();
    await expect.poll(() => page.evaluate("Object.keys(localStorage)")).toEqual([]);
    expect((await server.db.Member.findByPk(author.id)).status).toBe("deleting");
    await expect(bubble(neighbourPage, "Deleted member")).toBeVisible();
    await expect(bubble(neighbourPage, "The side door is open")).toBeHidden();

    await server.runJob("purge-accounts");
    expect(await server.db.Post.findByPk(post.id)).toBeNull();
});

test("someone without the app asks for deletion on the web", async ({ server, page }) => {
    const { id, email } = await join(server, newStreet());
    await page.goto(`${server.url}/privacy`);
    await page.getByRole("link", { name: "ask on the web" }).click();
    await page.getByLabel("E-mail address").fill(email);
    await button(page, "Send code").click();
    await page.getByLabel("Code").fill("12");
    await button(page, "Delete my account").click();
    await expect(page.getByRole("alert")).toHaveText("Enter the 6-digit code from the e-mail.");

    await page.getByLabel("Code").fill(latestCode(server, email));
    await button(page, "Delete my account").click();
    await expect(page.getByRole("heading")).toHaveText("Your account is being deleted");
    expect((await server.db.Member.findByPk(id)).status).toBe("deleting");
});
