import assert from "node:assert/strict";
import { MATCH_NOTICES_A_DAY } from "@goodturn/rules/matches";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { acceptedChat, complete, refer } from "../support/exchanges.js";
import { eventually } from "../support/faults/eventually.js";
import { joinWithSwap, matchKindsOf, SERVICES } from "../support/matches.js";
import { joinStreet, newStreet, startChat } from "../support/members.js";
import { block, joinAsModerator, reportOn, reportPost } from "../support/moderation.js";
import { kindsOf, urgentPost } from "../support/notices.js";
import { foodPost, idsOf } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

// Cases in which one feature could undo a promise of another.

const server = await serverForFile();

async function leaveForGood(member) {
    await member.post("/deletion-requests");
    await server.runJob("purge-accounts");
}

test("a responder who was away finds one notice of a run of edits, until the post is deleted", async () => {
    const [author, responder, withdrawer] = await joinStreet(server, 3);
    const post = await author.publish();
    await responder.respond(post);
    await withdrawer.act(await withdrawer.respond(post), "withdraw");
    for (const offerText of ["A week of coffee", "One coffee"]) {
        await author.patch(`/posts/${post.id}`, { offerText });
    }

    const notices = await responder.getAll("/notices");
    assert.deepEqual(
        notices.map(({ title, href }) => [title, href]),
        [["Corner Café edited a post that you responded to", `/post/${post.id}`]],
    );
    assert.deepEqual(await kindsOf(withdrawer), []);

    await author.delete(`/posts/${post.id}`);
    assert.deepEqual(await kindsOf(responder), ["response_ended"]);
});

test("editing a swap over and over does not use up a neighbour's match notices", async () => {
    const street = newStreet();
    const member = await joinWithSwap(server, street, "books", "web");
    await server.runQueuedJobs();
    const editor = await joinWithSwap(server, street, "web", "books");
    for (let edit = 0; edit < MATCH_NOTICES_A_DAY.max; edit++) {
        await editor.patch(`/posts/${editor.swap.id}`, { offerText: `${SERVICES.web.offer}, ${edit}` });
        await server.runQueuedJobs();
    }

    await joinWithSwap(server, street, "web", "books");
    await server.runQueuedJobs();
    assert.deepEqual(await kindsOf(member), ["match_found", "match_found"]);
});

test("a deleted post's pickup note does not show through its chat", async () => {
    const food = foodPost(server.clock.now(), { pickupNote: "The gate code is 4821" });
    const { author, responder, post, response } = await startChat(server, food);
    await author.delete(`/posts/${post.id}`);

    assert.doesNotMatch(JSON.stringify(await responder.get(`/conversations/${response.id}`)), /gate code/);
});

test("a post that reports hid comes back when the last of its reporters is purged", async () => {
    const [author, ...reporters] = await joinStreet(server, 4);
    const moderator = await joinAsModerator(server);
    const post = await author.publish();
    for (const reporter of reporters) await reportPost(reporter, post);

    const standings = [];
    for (const reporter of reporters) {
        await leaveForGood(reporter);
        const { state } = await author.get(`/posts/${post.id}`);
        standings.push((await moderator.caseOn(post)) ? `${state}, in the queue` : state);
    }
    assert.deepEqual(standings, ["hidden, in the queue", "hidden, in the queue", "open"]);
});

test("the purge of a blocked member does not bring back the count of their unread messages", async () => {
    const { author, responder, response } = await startChat(server);
    await (await responder.connect()).say(response.id, "Answer me");
    await block(author, responder);
    await leaveForGood(responder);

    assert.deepEqual(await author.get("/conversations/unread"), { count: 0 });
});

test("a leaver's reference can't be reported, which would hold up their purge", async () => {
    const chat = await complete(await acceptedChat(server));
    await refer(chat.responder, chat, false);
    const { otherReference } = await refer(chat.author, chat, true);
    await chat.responder.post("/deletion-requests");

    const report = chat.author.request("POST", "/reports", reportOn("reference", otherReference));
    await assertRefused(report, 404, "not_found");
});

test("a suspended moderator no longer sees hidden posts", async () => {
    const [author] = await joinStreet(server, 1);
    const [moderator, colleague] = await Promise.all([joinAsModerator(server), joinAsModerator(server)]);
    const post = await author.publish();
    await moderator.hide(post);
    await colleague.suspend(moderator);

    await assertRefused(moderator.request("GET", `/posts/${post.id}`), 404, "not_found");
});

test("a post is not spread to the neighbours once its author is suspended", async () => {
    const [author, neighbour] = await joinStreet(server, 2);
    await author.publish(urgentPost(server));
    await (await joinAsModerator(server)).suspend(author);
    await server.runQueuedJobs();

    assert.equal(await server.db.Notice.count({ where: { memberId: neighbour.id } }), 0);
});

const STATUS_CHANGES = {
    deletion: (member) => member.post("/deletion-requests"),
    suspension: async (member) => (await joinAsModerator(server)).suspend(member),
};

for (const [name, change] of Object.entries(STATUS_CHANGES)) {
    test(`a ${name} that waits for a post lets its holder go on to name the member`, async () => {
        const { author, post } = await startChat(server);
        const { sequelize } = server.db;
        let changing;
        await sequelize.transaction(async (transaction) => {
            const sql = (text, id) => sequelize.query(text, { bind: [id], transaction });
            await sql("SELECT FROM posts WHERE id = $1 FOR NO KEY UPDATE", post.id);
            changing = change(author);
            await eventually(async () => {
                const [waiting] = await sequelize.query(
                    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
                );
                assert.equal(waiting.length, 1);
            });

            // The lock that a foreign key takes. If it had to wait, the two would be deadlocked.
            await assert.doesNotReject(
                sql("SELECT FROM members WHERE id = $1 FOR KEY SHARE NOWAIT", author.id),
            );
        });
        await changing;
    });
}

test("two members at the South Pole see and match each other's swaps", async () => {
    const pole = { lat: -90, lng: 0, radiusKm: 10 };
    const one = await joinWithSwap(server, pole, "books", "web");
    const other = await joinWithSwap(server, pole, "web", "books");

    assert.ok(idsOf(await one.feed()).includes(other.swap.id));
    assert.deepEqual(await matchKindsOf(one), ["two-way"]);
});
