import { expect, test } from "../support/browser/fixtures.js";
import { goOffline, goOnline } from "../support/browser/network.js";
import { bubble, sendMessage, shown } from "../support/browser/steps.js";
import { startChat } from "../support/members.js";

const TEXT = "I'm in the cellar, back in five.";

for (const isRestarted of [false, true]) {
    test(`a message written offline is sent once on reconnecting${isRestarted ? ", even after a restart" : ""}`, async ({
        server,
        openApp,
    }) => {
        const { author, responder, response } = await startChat(server);
        const sender = await openApp(responder, { path: `/chat/${response.id}` });
        const receiver = await openApp(author, { path: `/chat/${response.id}` });
        await sendMessage(receiver, "Are you in?");
        await expect(bubble(sender, "Are you in?")).toBeVisible();

        await goOffline(sender);
        await expect(shown(sender, "Offline")).toBeVisible();
        await sendMessage(sender, TEXT);
        await expect(bubble(sender, TEXT)).toContainText("Sending");
        if (isRestarted) await sender.reload();
        await expect(bubble(sender, TEXT)).toContainText("Sending");
        const stored = () => author.getAll(`/conversations/${response.id}/messages`);
        expect(await stored()).toHaveLength(1);

        await goOnline(sender);
        await expect(bubble(sender, TEXT)).toContainText("Sent");
        await expect(bubble(receiver, TEXT)).toBeVisible();
        expect(await stored()).toMatchObject([{ body: "Are you in?" }, { body: TEXT }]);
    });
}
