import assert from "node:assert/strict";
import { test } from "mocha";
import { addressOf, HIGH_STREET, MODERATOR } from "../../dev/server/sample/businesses.js";
import { join, signIn } from "../support/members.js";
import { sampleMember } from "../support/sample.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const maya = await sampleMember(server, "maya");

const kindsOf = (records, field) => [...new Set(records.map((record) => record[field]))].sort();

test("the café's account shows every state of a post and of a response", async () => {
    const posts = await maya.getAll("/members/me/posts");
    const chats = await maya.getAll("/conversations");
    const responses = chats.map(({ response }) => response);

    assert.deepEqual(kindsOf(posts, "state"), ["closed", "expired", "matched", "open"]);
    assert.deepEqual(kindsOf(responses, "state"), [
        "accepted",
        "completed",
        "declined",
        "pending",
        "withdrawn",
    ]);
    assert.ok(chats.some(({ unread }) => unread > 0));
});

test("a newcomer to the high street finds every type of post, from shops and from homes", async () => {
    const feed = await (await join(server, HIGH_STREET)).feed();

    assert.deepEqual(kindsOf(feed, "type"), ["help", "share", "swap"]);
    assert.deepEqual(kindsOf(feed, "atHome"), [false, true]);
});

test("the moderator signs in with an e-mailed code like anyone else", async () => {
    const moderator = await signIn(server, addressOf(MODERATOR));

    assert.equal((await moderator.get("/members/me")).role, "moderator");
});

test("the moderator has something on every list", async () => {
    const moderator = await sampleMember(server, MODERATOR);
    const list = (name) => moderator.getAll(`/moderation/${name}`);

    assert.deepEqual(kindsOf(await list("reports"), "targetType"), ["member", "post"]);
    assert.deepEqual(kindsOf(await list("hidden-posts"), "hiddenBy"), ["moderator", "reports"]);
    assert.deepEqual(kindsOf(await list("suspensions"), "displayName"), ["Rex"]);
});

test("the café has every kind of match, a ring to answer and one under way", async () => {
    const matches = (await maya.getAll("/members/me/matches")).flatMap((swap) => swap.matches);

    assert.deepEqual(kindsOf(matches, "kind"), ["one-way", "ring", "two-way"]);
    assert.deepEqual(kindsOf(await maya.getAll("/rings"), "state"), ["agreed", "proposed"]);
});
