import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { BLOCKS_A_DAY } from "@goodturn/rules/blocks";
import { LIVE_STATES } from "@goodturn/rules/responses";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { joinStreet, startChat } from "../support/members.js";
import { block } from "../support/moderation.js";
import { idsOf } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

test("a block hides posts and cards both ways, and refuses responses", async () => {
    const [ana, ben, bystander] = await joinStreet(server, 3);
    const [anasPost, bensPost] = [await ana.publish(), await ben.publish()];
    await block(ana, ben);

    for (const [member, ownPost, other, othersPost] of [
        [ana, anasPost, ben, bensPost],
        [ben, bensPost, ana, anasPost],
    ]) {
        assert.deepEqual(idsOf(await member.feed()), [ownPost.id]);
        await assertRefused(member.request("GET", `/members/${other.id}`), 404, "not_found");
        const offer = { offerText: "A new logo" };
        await assertRefused(
            member.request("POST", `/posts/${othersPost.id}/responses`, offer),
            404,
            "not_found",
        );
    }
    assert.equal((await bystander.feed()).length, 2);
});

test("only the blocker learns of a block, and repeating it changes nothing", async () => {
    const [ana, ben] = await joinStreet(server, 2);
    const first = await block(ana, ben);

    assert.deepEqual(await block(ana, ben), first);
    assert.deepEqual(await ana.getAll("/blocks"), [first]);
    assert.deepEqual([first.memberId, first.businessName], [ben.id, "Corner Café"]);
    assert.deepEqual((await ana.get("/members/me")).blockedIds, [ben.id]);
    assert.deepEqual([await ben.getAll("/blocks"), (await ben.get("/members/me")).blockedIds], [[], []]);
});

test("a block ends the pair's live responses and frees the post, leaving others' alone", async () => {
    const [ana, ben, cat] = await joinStreet(server, 3);
    const [anasPost, bensPost] = [await ana.publish(), await ben.publish()];
    const [accepted, catsOffer, anasOffer] = [
        await ben.respond(anasPost),
        await cat.respond(anasPost),
        await ana.respond(bensPost),
    ];
    await ana.act(accepted, "accept");
    await block(ana, ben);

    const { state, acceptedCount, pendingCount } = await ana.get(`/posts/${anasPost.id}`);
    assert.deepEqual([state, acceptedCount, pendingCount], ["open", 0, 1]);
    assert.deepEqual(idsOf(await ana.getAll(`/posts/${anasPost.id}/responses`)), [catsOffer.id]);

    await ana.delete(`/blocks/${ben.id}`);
    const standingOf = ({ id }) =>
        ana.get(`/responses/${id}`).then((found) => [found.state, found.endReason]);
    assert.deepEqual(await standingOf(accepted), ["declined", "member_unavailable"]);
    assert.deepEqual(await standingOf(anasOffer), ["withdrawn", "member_unavailable"]);
});

test("a block stops open sockets and hides the chat, and unblocking brings back its history", async () => {
    const { author, responder, response } = await startChat(server);
    const [sending, receiving] = await Promise.all([responder.connect(), author.connect()]);
    await sending.say(response.id, "Before the block");
    await block(author, responder);

    await Promise.all([sending.next("member"), receiving.next("member")]);
    assert.equal((await sending.say(response.id, "After the block")).code, "not_found");
    assert.deepEqual(
        [await author.getAll("/conversations"), await responder.getAll("/conversations")],
        [[], []],
    );
    assert.deepEqual(await author.get("/conversations/unread"), { count: 0 });

    await author.delete(`/blocks/${responder.id}`);
    const history = await author.getAll(`/conversations/${response.id}/messages`);
    assert.deepEqual(
        history.map(({ body }) => body),
        ["Before the block"],
    );
});

test("unblocking removes only the caller's block", async () => {
    const [ana, ben] = await joinStreet(server, 2);
    await ben.publish();
    await Promise.all([block(ana, ben), block(ben, ana)]);

    await ana.delete(`/blocks/${ben.id}`);
    assert.deepEqual(await ana.feed(), []);
    await ben.delete(`/blocks/${ana.id}`);
    assert.equal((await ana.feed()).length, 1);
});

test("a response made at the same moment as a block never stays live", async () => {
    const [ana, ben] = await joinStreet(server, 2);
    for (let round = 0; round < 10; round += 1) {
        const post = await ana.publish();
        await Promise.all([
            ben.request("POST", `/posts/${post.id}/responses`, { offerText: "A new logo" }),
            block(ana, ben),
        ]);
        assert.equal(await server.db.Response.count({ where: { postId: post.id, state: LIVE_STATES } }), 0);
        await ana.delete(`/blocks/${ben.id}`);
    }
});

test("blocking oneself or nobody is refused", async () => {
    const [ana] = await joinStreet(server, 1);
    await assertRefused(ana.request("POST", "/blocks", { memberId: ana.id }), 403, "not_allowed");
    await assertRefused(ana.request("POST", "/blocks", { memberId: randomUUID() }), 404, "not_found");
});

test("blocks are limited by the day", async () => {
    const [ana, ben] = await joinStreet(server, 2);
    for (let count = 0; count < BLOCKS_A_DAY.max; count += 1) {
        await block(ana, ben);
        await ana.delete(`/blocks/${ben.id}`);
    }
    const refused = ana.request("POST", "/blocks", { memberId: ben.id });
    const { retryAfter } = await assertRefused(refused, 429, "rate_limited");

    server.clock.advance(retryAfter * 1000);
    assert.equal((await block(ana, ben)).memberId, ben.id);
});
