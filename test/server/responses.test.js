import assert from "node:assert/strict";
import { DAY } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { joinStreet, startChat } from "../support/members.js";
import { helpPost, idsOf, itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const attempt = (member, response, action) =>
    member.request("PATCH", `/responses/${response.id}`, { action });
const tryToRespond = (member, post, body = { offerText: "A fair offer" }) =>
    member.request("POST", `/posts/${post.id}/responses`, body);

/** A matched post, with one response accepted and one still pending. */
async function matchedPost(fields = swapPost()) {
    const [author, chosen, waiting] = await joinStreet(server, 3);
    const post = await author.publish(fields);
    const [accepted, pending] = [await chosen.respond(post), await waiting.respond(post)];
    await author.act(accepted, "accept");

    async function states() {
        const responses = await Promise.all(
            [accepted, pending].map(({ id }) => author.get(`/responses/${id}`)),
        );
        const standings = responses.map(({ state, endReason }) =>
            endReason ? `${state}: ${endReason}` : state,
        );
        return [responses[0].post.state, ...standings];
    }
    const change = (action) => author.patch(`/posts/${post.id}`, { action });
    const complete = () => Promise.all([author, chosen].map((member) => member.act(accepted, "complete")));

    return { author, chosen, waiting, post, accepted, pending, states, change, complete };
}

// Each event, then the states of the post, its accepted response and its pending one.
const STATE_TABLE = [
    ["accepting", () => {}, ["matched", "accepted", "pending"]],
    [
        "withdrawing",
        (deal) => deal.chosen.act(deal.accepted, "withdraw"),
        ["open", "withdrawn: withdrawn", "pending"],
    ],
    [
        "releasing a no-show",
        (deal) => deal.author.act(deal.accepted, "decline"),
        ["open", "declined: declined", "pending"],
    ],
    [
        "declining the other",
        (deal) => deal.author.act(deal.pending, "decline"),
        ["matched", "accepted", "declined: declined"],
    ],
    ["reopening", (deal) => deal.change("reopen"), ["open", "declined: post_reopened", "pending"]],
    ["closing", (deal) => deal.change("close"), ["closed", "accepted", "declined: post_closed"]],
    ["both confirming at once", (deal) => deal.complete(), ["closed", "completed", "declined: post_closed"]],
    [
        "one party confirming twice",
        (deal) => Promise.all([1, 2].map(() => deal.chosen.act(deal.accepted, "complete"))),
        ["matched", "accepted", "pending"],
    ],
    [
        "completing a closed post",
        (deal) => deal.change("close").then(deal.complete),
        ["closed", "completed", "declined: post_closed"],
    ],
];

for (const [event, happen, expected] of STATE_TABLE) {
    test(`${event} leaves ${expected.join(", ")}`, async () => {
        const deal = await matchedPost();
        await happen(deal);
        assert.deepEqual(await deal.states(), expected);
    });
}

test("a deadline declines pending responses, and the accepted one can still complete", async () => {
    const deal = await matchedPost(helpPost(server.clock.now()));
    server.clock.advance(3 * DAY);
    assert.deepEqual(await deal.states(), ["expired", "accepted", "declined: post_expired"]);
    await assertRefused(attempt(deal.author, deal.pending, "accept"), 409, "wrong_state");

    await deal.complete();
    assert.deepEqual(await deal.states(), ["closed", "completed", "declined: post_expired"]);
});

test("deleting asks first when a response is accepted, and the chats stay usable", async () => {
    const { author, chosen, post, accepted, states } = await matchedPost();
    await assertRefused(author.request("DELETE", `/posts/${post.id}`), 409, "confirmation_required");
    await author.delete(`/posts/${post.id}?confirm=true`);

    await assertRefused(author.request("GET", `/posts/${post.id}`), 404, "not_found");
    assert.deepEqual(await states(), ["closed", "withdrawn: post_deleted", "declined: post_deleted"]);
    assert.equal((await (await chosen.connect()).say(accepted.id, "What happened?")).type, "ack");
});

test("reopening help keeps its helpers and takes more responses", async () => {
    const deal = await matchedPost(helpPost(server.clock.now()));
    const [latecomer] = await joinStreet(server, 1);
    await assertRefused(tryToRespond(latecomer, deal.post), 409, "wrong_state");

    await deal.change("reopen");
    assert.deepEqual(await deal.states(), ["open", "accepted", "pending"]);
    await deal.author.act(await latecomer.respond(deal.post), "accept");
    await deal.author.act(deal.pending, "accept");
    await assertRefused(
        deal.author.request("PATCH", `/posts/${deal.post.id}`, { action: "reopen" }),
        403,
        "accept_limit",
    );
});

test("each action belongs to its own party and state", async () => {
    const { author, chosen, waiting, accepted, pending } = await matchedPost();
    await assertRefused(attempt(author, pending, "accept"), 403, "accept_limit");
    await assertRefused(attempt(waiting, pending, "accept"), 403, "not_allowed");
    await assertRefused(attempt(waiting, pending, "decline"), 403, "not_allowed");
    await assertRefused(attempt(author, pending, "withdraw"), 403, "not_allowed");
    await assertRefused(attempt(waiting, pending, "complete"), 409, "wrong_state");
    await assertRefused(attempt(waiting, accepted, "complete"), 404, "not_found");

    await chosen.act(accepted, "withdraw");
    await assertRefused(attempt(author, accepted, "accept"), 409, "wrong_state");
});

test("the author lists every response, and a responder only their own", async () => {
    const { author, waiting, post, accepted, pending } = await matchedPost();
    const path = `/posts/${post.id}/responses?limit=1`;
    assert.deepEqual(idsOf(await author.getAll(path)), [pending.id, accepted.id]);
    assert.deepEqual(idsOf(await waiting.getAll(path)), [pending.id]);
    assert.deepEqual(idsOf(await waiting.getAll("/members/me/responses")), [pending.id]);
    assert.deepEqual(idsOf(await author.getAll("/conversations?limit=1")), [pending.id, accepted.id]);
});

test("a swap needs an offer, and a share does not", async () => {
    const [author, neighbour] = await joinStreet(server, 2);
    const error = await assertRefused(tryToRespond(neighbour, await author.publish(), {}), 400, "invalid");
    assert.deepEqual(error.fields, { offerText: "Use at least 5 characters." });
    assert.deepEqual(await neighbour.getAll("/conversations"), []);

    const { status, body } = await tryToRespond(neighbour, await author.publish(itemPost()), {});
    assert.deepEqual([status, body.state, body.offerText], [201, "pending", null]);
});

test("a member holds one live response to a post, three in all, and none to their own", async () => {
    const { author, responder, post, response } = await startChat(server);
    await assertRefused(tryToRespond(author, post), 403, "own_post");
    await assertRefused(tryToRespond(responder, post), 403, "already_responded");

    await author.act(response, "decline");
    for (let again = 0; again < 2; again++) await responder.act(await responder.respond(post), "withdraw");
    await assertRefused(tryToRespond(responder, post), 403, "already_responded");
});

test("a responder hears of an accept on their socket", async () => {
    const { author, responder, post, response } = await startChat(server);
    const socket = await responder.connect();
    await author.act(response, "accept");

    assert.deepEqual(await socket.next("response"), {
        type: "response",
        id: response.id,
        postId: post.id,
        state: "accepted",
    });
    assert.deepEqual(await socket.next("post"), { type: "post", id: post.id, change: "matched" });
});
