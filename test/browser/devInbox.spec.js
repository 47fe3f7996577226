import { startInbox } from "../../dev/server/inbox.js";
import { expect, test } from "../support/browser/fixtures.js";
import { latestCode, signIn } from "../support/members.js";

test("the dev inbox shows a sign-in code, and an HTML mail without running it", async ({ server, page }) => {
    const { email } = await signIn(server);
    const [codeMail] = server.mailsTo(email);
    const markedUp = {
        ...codeMail,
        subject: "Fish & <b>chips</b>",
        html: `<h1 title='"'>Still here</h1><script>document.querySelector("h1").remove()</script>`,
    };
    const inbox = await startInbox({ port: 0, mails: [codeMail, markedUp] });

    await page.goto(`http://localhost:${inbox.port}`);
    await expect(page.getByText(latestCode(server, email), { exact: true })).toBeVisible();
    await page.getByRole("link", { name: markedUp.subject }).click();
    await page.waitForLoadState();
    await expect(page.frameLocator("iframe").getByRole("heading")).toHaveText("Still here");
    await inbox.stop();
});
