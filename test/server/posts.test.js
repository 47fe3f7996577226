import assert from "node:assert/strict";
import { DAY, HOUR, later, MINUTE } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { joinStreet, startChat } from "../support/members.js";
import { foodPost, helpPost, idsOf, itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const { now } = server.clock;

const fromNow = (milliseconds) => later(now(), milliseconds).toISOString();
const ownPosts = (member) => member.getAll("/members/me/posts");

test("each type of post keeps its own fields and drops the others'", async () => {
    const [author, neighbour] = await joinStreet(server, 2);
    for (const fields of [swapPost(), itemPost(), foodPost(now()), helpPost(now())]) {
        const { id } = await author.publish({ wantText: "Not this type's", ...fields });
        const post = await neighbour.get(`/posts/${id}`);
        assert.deepEqual(post, { ...post, wantText: null, ...fields, state: "open", authorId: author.id });
    }
});

const BAD_POSTS = [
    ["type", () => swapPost({ type: "sale" })],
    ["title", () => swapPost({ title: "  Four  " })],
    ["title", () => swapPost({ title: "🥐".repeat(61) })],
    ["description", () => swapPost({ description: "Holds a \0 character" })],
    ["wantText", () => swapPost({ wantText: undefined })],
    ["itemKind", () => itemPost({ itemKind: undefined })],
    ["quantity", () => itemPost({ quantity: " " })],
    ["bestBefore", () => foodPost(now(), { bestBefore: undefined })],
    ["bestBefore", () => foodPost(now(), { bestBefore: fromNow(-MINUTE) })],
    ["bestBefore", () => foodPost(now(), { bestBefore: fromNow(7 * DAY + MINUTE) })],
    ["bestBefore", () => foodPost(now(), { bestBefore: fromNow(DAY).replace("Z", "") })],
    ["urgency", () => helpPost(now(), { urgency: "frantic" })],
    ["neededBy", () => helpPost(now(), { neededBy: fromNow(30 * DAY + MINUTE) })],
    ["lat", () => swapPost({ lng: 1 })],
];

test("a bad post names its field and is not stored", async () => {
    const [author] = await joinStreet(server, 1);
    for (const [field, build] of BAD_POSTS) {
        const error = await assertRefused(author.request("POST", "/posts", build()), 400, "invalid");
        assert.deepEqual(Object.keys(error.fields), [field]);
    }
    assert.deepEqual(await ownPosts(author), []);
    assert.equal((await author.publish(swapPost({ title: "🥐".repeat(60) }))).title, "🥐".repeat(60));
});

test("a retried publish is one post, and a changed retry names that post", async () => {
    const [author] = await joinStreet(server, 1);
    const publish = (fields) =>
        author.request("POST", "/posts", swapPost(fields), { "Idempotency-Key": "draft-1" });

    const replies = await Promise.all(Array.from({ length: 12 }, () => publish()));
    const [post, ...others] = await ownPosts(author);
    assert.deepEqual(others, []);
    for (const { status, body } of replies) assert.deepEqual([status, body.id], [201, post.id]);

    const error = await assertRefused(publish({ title: "Second thoughts" }), 409, "wrong_state");
    assert.equal(error.recordId, post.id);
});

test("ten posts a day is a rolling limit that counts deleted posts and outlasts a restart", async () => {
    const [author] = await joinStreet(server, 1);
    const publish = () => author.request("POST", "/posts", swapPost());
    await author.delete(`/posts/${(await author.publish()).id}`);
    server.clock.advance(20 * HOUR);

    const replies = await Promise.all(Array.from({ length: 12 }, publish));
    assert.equal(replies.filter(({ status }) => status === 201).length, 9);

    await server.restart();
    const { retryAfter } = await assertRefused(publish(), 429, "rate_limited");
    assert.equal(Math.round(retryAfter / 3600), 4);

    server.clock.advance(4 * HOUR);
    assert.deepEqual([(await publish()).status, (await publish()).status], [201, 429]);
});

for (const [kind, build, lifetime] of [
    ["food", () => foodPost(now(), { bestBefore: fromNow(HOUR) }), HOUR],
    ["help", () => helpPost(now(), { neededBy: fromNow(3 * DAY) }), 3 * DAY],
    ["a swap", swapPost, 60 * DAY],
    ["an item", itemPost, 60 * DAY],
]) {
    test(`${kind} expires on time with no job running`, async () => {
        const [author, neighbour] = await joinStreet(server, 2);
        const post = await author.publish(build());

        server.clock.advance(lifetime - MINUTE);
        assert.deepEqual(idsOf(await neighbour.feed()), [post.id]);

        server.clock.advance(MINUTE);
        assert.deepEqual(await neighbour.feed(), []);
        assert.equal((await ownPosts(author))[0].state, "expired");
        await assertRefused(author.request("PATCH", `/posts/${post.id}`, build()), 409, "wrong_state");
        await assertRefused(
            neighbour.request("POST", `/posts/${post.id}/responses`, { offerText: "Am I too late?" }),
            409,
            "wrong_state",
        );
    });
}

test("an edit changes only the fields given, and responders are told", async () => {
    const { author, responder, post } = await startChat(server);
    const socket = await responder.connect();
    server.clock.advance(DAY);

    const changes = {
        title: "Cake for bookkeeping",
        createdAt: fromNow(0),
        stage: "closed",
        authorId: responder.id,
    };
    const edited = await author.patch(`/posts/${post.id}`, changes);
    assert.deepEqual(edited, { ...post, title: changes.title, updatedAt: edited.updatedAt, pendingCount: 1 });
    assert.deepEqual(await socket.next("post"), { type: "post", id: post.id, change: "edited" });
});

test("food that is edited into an item loses its best-before time", async () => {
    const [author] = await joinStreet(server, 1);
    const { id, createdAt } = await author.publish(foodPost(now()));
    const edited = await author.patch(`/posts/${id}`, { itemKind: "item" });
    assert.deepEqual([edited.bestBefore, edited.expiresAt], [null, later(createdAt, 60 * DAY).toISOString()]);
});

test("only the author changes a post, never its type, and edits only while it is open", async () => {
    const { author, responder, post, response } = await startChat(server);
    const path = `/posts/${post.id}`;

    await assertRefused(author.request("PATCH", path, itemPost()), 400, "invalid");
    await assertRefused(responder.request("PATCH", path, { title: "Mine now" }), 403, "not_allowed");
    await assertRefused(responder.request("PATCH", path, { action: "close" }), 403, "not_allowed");
    await assertRefused(responder.request("DELETE", path), 403, "not_allowed");

    await author.act(response, "accept");
    await assertRefused(author.request("PATCH", path, { title: "New terms" }), 409, "wrong_state");
});

test("retiring an expired post from the index changes nothing that members read", async () => {
    const { responder, post, response } = await startChat(server);
    server.clock.advance(64 * DAY);
    const before = await responder.get(`/responses/${response.id}`);

    await server.runJob("retire-expired-posts");
    assert.equal((await server.db.Post.findByPk(post.id)).stage, "expired");
    assert.deepEqual(await responder.get(`/responses/${response.id}`), before);
});
