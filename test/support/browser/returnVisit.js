import { startChat } from "../members.js";
import { itemPost } from "../posts.js";
import { fillChat } from "./longLists.js";
import { bubble, button, pressTab, row, shown } from "./steps.js";

export async function slowProcessor(page, rate) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setCPUThrottlingRate", { rate });
}

/** A member with a chat and a neighbour's post, and the steps of a visit. Each ends when its content shows. */
export async function prepareVisit(server) {
    const { author, responder, response } = await startChat(server);
    const post = await responder.publish(itemPost());
    await fillChat(server, response, responder, 30);

    async function openFeed(page) {
        await page.goto("/", { waitUntil: "commit" });
        await row(page, post.title).waitFor();
    }

    async function openPost(page) {
        await row(page, post.title).click();
        await page.getByRole("heading", { name: post.title }).waitFor();
        await shown(page, post.description).waitFor();
    }

    async function openChat(page) {
        await pressTab(page, "Chats");
        await row(page, response.offerText).click();
        await bubble(page, "#30").waitFor();
    }

    return { member: author, openFeed, openPost, openChat, goBack: (page) => button(page, "Back").click() };
}
