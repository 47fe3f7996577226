import { expect, test } from "../support/browser/fixtures.js";
import { fillChat, MOST_ROWS, scrollChatToStart } from "../support/browser/longLists.js";
import { startChat } from "../support/members.js";

const LENGTH = 250;

test("a long chat scrolls back to its offer with at most 40 rows mounted", async ({ server, openApp }) => {
    const { author, responder, response } = await startChat(server);
    await fillChat(server, response, responder, LENGTH);

    const page = await openApp(author, { path: `/chat/${response.id}` });
    const message = (body) => page.getByRole("article").getByText(body, { exact: true });
    expect(await scrollChatToStart(page, LENGTH)).toBeLessThanOrEqual(MOST_ROWS);
    await expect(page.getByText(response.offerText)).toBeVisible();

    await page.getByRole("textbox", { name: "Message" }).fill("Back to the present");
    await page.getByRole("button", { name: "Send", exact: true }).click();
    await expect(message("Back to the present")).toBeInViewport();
});
