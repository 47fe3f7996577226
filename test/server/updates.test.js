import assert from "node:assert/strict";
import { DAY, HOUR, SECOND } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { acceptedChat, meetingIn, partOf } from "../support/exchanges.js";
import { join, joinStreet, newStreet, startChat } from "../support/members.js";
import { block, joinAsModerator } from "../support/moderation.js";
import { kindsOf, tick } from "../support/notices.js";
import { foodPost, helpPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const latestOf = async (member) => (await member.get("/notices?limit=1")).items[0];
const bellOf = async (member) => (await member.get("/notices/unread")).count;

test("a response rings the author's bell, over the socket too, and leads to its chat", async () => {
    const [author, responder] = await joinStreet(server, 2);
    const socket = await author.connect();
    const response = await responder.respond(await author.publish());
    await socket.next("notice");

    const { id, createdAt, ...notice } = await latestOf(author);
    assert.deepEqual(notice, {
        kind: "response_received",
        symbol: "response",
        title: "Corner Café proposed a swap",
        body: "Coffee for bookkeeping",
        href: `/chat/${response.id}`,
        isRead: false,
    });
    assert.deepEqual([await bellOf(author), await bellOf(responder)], [1, 0]);

    await responder.update({ businessName: "Ledger & Co" });
    assert.equal((await latestOf(author)).title, "Ledger & Co proposed a swap");
});

test("times and distances are worded in the phone's locale, or in British English for an unknown one", async () => {
    const chat = await acceptedChat(server);
    const latestIn = async (locale) => (await chat.author.get(`/notices?locale=${locale}`)).items[0];

    server.clock.advance(SECOND);
    await chat.responder.put(partOf(chat, "handover"), meetingIn(server));
    assert.match((await latestIn("en-US")).title, /day, \w+ \d+, \d+:\d\d\s[AP]M$/);
    assert.match((await latestIn("en_US@odd")).title, /day,? \d+ \w+, \d\d:\d\d$/);

    server.clock.advance(SECOND);
    await chat.responder.publish(helpPost(server.clock.now()));
    await server.runQueuedJobs();
    assert.match((await latestIn("de-DE")).body, /0,0 km away$/);
});

const STORIES = [
    [["author accept"], "responder", "Corner Café accepted your swap proposal"],
    [["author decline"], "responder", "Corner Café declined your swap proposal"],
    [["responder withdraw"], "author", "Corner Café withdrew their swap proposal"],
    [["author accept", "responder complete"], "author", "Corner Café marked your exchange as completed"],
    [
        ["author accept", "responder complete", "author complete"],
        "responder",
        "Your exchange with Corner Café is complete",
    ],
    [["author close"], "responder", "Post closed: your swap proposal to Corner Café has ended"],
    [
        ["author accept", "author reopen"],
        "responder",
        "Post reopened: your swap proposal to Corner Café has ended",
    ],
    [
        ["author accept", "author delete"],
        "responder",
        "Post deleted: your swap proposal to Corner Café has ended",
    ],
];

function take(step, { post, response, ...parties }) {
    const [party, action] = step.split(" ");
    const member = parties[party];
    if (action === "delete") return member.delete(`/posts/${post.id}?confirm=true`);
    if (["close", "reopen"].includes(action)) return member.patch(`/posts/${post.id}`, { action });
    return member.act(response, action);
}

for (const [steps, told, title] of STORIES) {
    test(`${steps.join(", ")}: the ${told} is told`, async () => {
        const chat = await startChat(server);
        for (const step of steps) await take(step, chat);
        assert.equal((await latestOf(chat[told])).title, title);
        assert.equal((await bellOf(chat.author)) + (await bellOf(chat.responder)), 1 + steps.length);
    });
}

test("a replayed or refused request records no further notice", async () => {
    const [author, responder] = await joinStreet(server, 2);
    const path = `/posts/${(await author.publish()).id}/responses`;
    const offer = { offerText: "A month of bookkeeping" };
    await responder.post(path, offer, { "Idempotency-Key": "once" });
    await responder.post(path, offer, { "Idempotency-Key": "once" });
    await assertRefused(responder.request("POST", path, offer), 403, "already_responded");
    assert.deepEqual(await kindsOf(author), ["response_received"]);
});

test("reading marks what was seen, and not what came after or anyone else's", async () => {
    const { author, responder, response } = await startChat(server);
    const seen = await latestOf(author);
    server.clock.advance(SECOND);
    await responder.act(response, "withdraw");
    await assertRefused(responder.request("POST", "/notices/read", { newestId: seen.id }), 404, "not_found");

    const otherPhone = await author.connect();
    await author.post("/notices/read", { newestId: seen.id });
    await otherPhone.next("notice");
    const notices = await author.getAll("/notices?limit=1");
    assert.deepEqual(
        notices.map(({ isRead }) => isRead),
        [false, true],
    );
    assert.equal(await bellOf(author), 1);
});

test("a block hides notices both ways and raises none, and unblocking brings them back", async () => {
    const { author, responder, response } = await startChat(server);
    await author.act(response, "accept");
    await block(responder, author);
    for (const member of [author, responder])
        assert.deepEqual([await kindsOf(member), await bellOf(member)], [[], 0]);

    await responder.delete(`/blocks/${author.id}`);
    assert.deepEqual(await kindsOf(author), ["response_received"]);
    assert.deepEqual(await kindsOf(responder), ["response_accepted"]);
});

const REMOVALS = {
    "is deleted": ({ author, post }) => author.delete(`/posts/${post.id}`),
    "is hidden": async ({ post }) => (await joinAsModerator(server)).hide(post),
    "has a suspended author": async ({ author }) => (await joinAsModerator(server)).suspend(author),
    expires: () => server.clock.advance(2 * DAY),
};

for (const [fate, remove] of Object.entries(REMOVALS)) {
    test(`nearby help leaves Updates when its post ${fate}`, async () => {
        const [author, neighbour] = await joinStreet(server, 2);
        const post = await author.publish(helpPost(server.clock.now()));
        await server.runQueuedJobs();
        assert.equal((await latestOf(neighbour)).href, `/post/${post.id}`);

        await remove({ author, post });
        assert.deepEqual([await kindsOf(neighbour), await bellOf(neighbour)], [[], 0]);
    });
}

test("those still waiting are told when a deadline passes, and a short post's author is not warned", async () => {
    const { author, responder } = await startChat(server, foodPost(server.clock.now()));
    server.clock.advance(3 * HOUR);
    await tick(server);
    assert.equal((await latestOf(responder)).title, "Post expired: your request to Corner Café has ended");
    assert.deepEqual(await kindsOf(author), ["response_received"]);
});

test("the author of a swap that reaches 60 days is told once, and can post it again", async () => {
    const author = await join(server, newStreet());
    const post = await author.publish();
    await author.patch(`/posts/${(await author.publish()).id}`, { action: "close" });
    async function kindsAfter(time) {
        server.clock.advance(time);
        await tick(server);
        return kindsOf(author);
    }

    assert.deepEqual(await kindsAfter(58 * DAY), []);
    assert.deepEqual(await kindsAfter(DAY + HOUR), ["post_expiring"]);
    assert.match((await latestOf(author)).title, /^Your post expires on /);
    assert.deepEqual(await kindsAfter(DAY), ["post_expiring"]);

    const { title, href } = await latestOf(author);
    assert.deepEqual([title, href], ["Your post has expired. You can post it again", `/post/${post.id}`]);
    assert.equal((await author.publish(swapPost())).state, "open");
});
