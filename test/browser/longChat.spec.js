import { randomUUID } from "node:crypto";
import { expect, test } from "../support/browser/fixtures.js";
import { startChat } from "../support/members.js";

const LENGTH = 250;

test("a long chat scrolls back to its offer with at most 40 rows mounted", async ({ server, openApp }) => {
    const { author, responder, response } = await startChat(server);
    const common = {
        conversationId: response.id,
        senderId: responder.id,
        kind: "text",
        sentAt: server.clock.now(),
    };
    await server.db.Message.bulkCreate(
        Array.from({ length: LENGTH }, (_, index) => ({
            ...common,
            id: randomUUID(),
            seq: index + 1,
            body: `#${index + 1}`,
        })),
    );
    await server.db.Conversation.update({ lastSeq: LENGTH }, { where: { id: response.id } });

    const page = await openApp(author, { path: `/chat/${response.id}` });
    const message = (body) => page.getByRole("article").getByText(body, { exact: true });
    await message(`#${LENGTH}`).hover();

    let mostMounted = 0;
    while (!(await message("#1").isVisible())) {
        await page.mouse.wheel(0, -400);
        mostMounted = Math.max(mostMounted, await page.getByRole("article").count());
    }
    expect(mostMounted).toBeLessThanOrEqual(40);
    await expect(page.getByText(response.offerText)).toBeVisible();

    await page.getByRole("textbox", { name: "Message" }).fill("Back to the present");
    await page.getByRole("button", { name: "Send", exact: true }).click();
    await expect(message("Back to the present")).toBeInViewport();
});
