import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { startChat } from "../members.js";
import { eventually } from "./eventually.js";
import { createPhone } from "./phone.js";

const PAUSES = { say: 40, publish: 400, upload: 1500 };

/** Pairs of members who chat, post and upload without a break. The two of a pair use different machines. */
export async function startLoad({ db, machines }, pairs) {
    const chats = await Promise.all(Array.from({ length: pairs }, () => startChat(machines[0])));
    const phones = chats.flatMap(({ author, responder, response: { id: conversationId } }) => [
        createPhone({ token: author.token, conversationId, machines }),
        createPhone({ token: responder.token, conversationId, machines: machines.toReversed() }),
    ]);
    let isRunning = true;

    async function repeat(deed, pause) {
        while (isRunning) await deed().then(() => sleep(pause));
    }
    const loops = Promise.all([
        ...phones.flatMap((phone) =>
            Object.entries(PAUSES).map(([deed, pause]) => repeat(phone[deed], pause)),
        ),
        // These few members stand in for many, so their rate limits are wiped as they go.
        repeat(() => eventually(() => db.sequelize.query("DELETE FROM allowances")), 500),
    ]);

    return {
        phones,
        /** Resolves once every phone has had a few more messages and a post acknowledged. */
        async progress() {
            await Promise.all(
                phones.map(({ acknowledged: { messages, posts } }) => {
                    const [said, posted] = [messages.length, posts.length];
                    return eventually(() => assert.ok(messages.length > said + 3 && posts.length > posted));
                }),
            );
        },
        finish() {
            isRunning = false;
            return loops;
        },
    };
}
