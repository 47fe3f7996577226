import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { MINUTE } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { afterTest } from "../support/hooks.js";
import { join, signIn, startChat } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";
import { openSocket } from "../support/socketClient.js";

const server = await serverForFile();

const numbersUpTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const seqsOf = (messages) => messages.map(({ seq }) => seq);

test("a message is acknowledged, reaches both members and counts as unread", async () => {
    const { author, responder, response } = await startChat(server);
    const [sending, receiving] = await Promise.all([responder.connect(), author.connect()]);

    const ack = await sending.say(response.id, "  Is Tuesday good?  ");
    assert.deepEqual(ack, { type: "ack", id: ack.id, seq: 1 });

    const { type, ...pushed } = await receiving.next("message");
    assert.deepEqual(await sending.next("message"), { type, ...pushed });
    assert.equal(pushed.body, "Is Tuesday good?");
    assert.deepEqual(await author.getAll(`/conversations/${response.id}/messages`), [pushed]);
    assert.deepEqual(await receiving.next("unread"), {
        type: "unread",
        conversationId: response.id,
        count: 1,
        lastSeq: 1,
    });

    const [listed] = await author.getAll("/conversations");
    assert.deepEqual(
        [listed.lastMessage, listed.unread, listed.otherMember.id],
        [pushed.body, 1, responder.id],
    );
    assert.deepEqual(await author.get("/conversations/unread"), { count: 1 });
    assert.deepEqual(await responder.get("/conversations/unread"), { count: 0 });
});

test("reading on one phone clears the count on another, and an older mark cannot raise it", async () => {
    const { author, responder, response } = await startChat(server);
    const sending = await responder.connect();
    for (const body of ["One", "Two", "Three"]) await sending.say(response.id, body);
    const secondPhone = await (await signIn(server, author.email)).connect();
    const markRead = (seq) => author.post(`/conversations/${response.id}/read`, { seq });

    assert.deepEqual(await markRead(2), { unread: 1 });
    assert.equal((await secondPhone.next("unread")).count, 1);
    assert.deepEqual(await markRead(1), { unread: 1 });
    assert.deepEqual(await markRead(999), { unread: 0 });
    await secondPhone.settle();
    const { count, lastSeq } = secondPhone.frames.findLast(({ type }) => type === "unread");
    assert.deepEqual({ count, lastSeq }, { count: 0, lastSeq: 3 });

    await sending.say(response.id, "Four");
    assert.deepEqual(await author.get("/conversations/unread"), { count: 1 });
});

test("a repeated id is the same message, also from two sockets at once", async () => {
    const { author, responder, response } = await startChat(server);
    const sockets = await Promise.all([responder.connect(), responder.connect()]);
    const id = randomUUID();

    const acks = await Promise.all(
        [...sockets, sockets[0]].map((socket) => socket.say(response.id, "Hi", { id })),
    );
    assert.deepEqual(seqsOf(acks), [1, 1, 1]);
    assert.equal((await author.get(`/conversations/${response.id}`)).unread, 1);
    assert.equal((await (await author.connect()).say(response.id, "Mine", { id })).code, "invalid");
});

test("history pages backwards, and catches up forwards from a sequence number", async () => {
    const { author, responder, response } = await startChat(server);
    const sending = await responder.connect();
    await Promise.all(numbersUpTo(7).map((number) => sending.say(response.id, `Message ${number}`)));
    const path = `/conversations/${response.id}/messages?limit=3`;

    assert.deepEqual(seqsOf(await author.getAll(path)), [5, 6, 7, 2, 3, 4, 1]);
    assert.deepEqual(
        (await author.getAll(`${path}&after=2`)).map(({ body }) => body),
        ["Message 3", "Message 4", "Message 5", "Message 6", "Message 7"],
    );
    await assertRefused(author.request("GET", `${path}&cursor=sideways`), 400, "invalid");
});

test("sixty messages a minute counts every socket in every process, and outlasts a restart", async () => {
    const { responder, response } = await startChat(server);
    const twin = await server.startTwin();
    const sockets = await Promise.all([responder.connect(), responder.connect(twin)]);

    const answers = await Promise.all(
        numbersUpTo(64).map((number) => sockets[number % 2].say(response.id, "Hi")),
    );
    const stored = seqsOf(answers.filter(({ type }) => type === "ack"));
    assert.deepEqual(new Set(stored), new Set(numbersUpTo(60)));

    await twin.stop();
    await server.restart();
    const socket = await responder.connect();
    const { code, retryAfter } = await socket.say(response.id, "Too soon");
    assert.equal(code, "rate_limited");
    assert.ok(retryAfter >= 1 && retryAfter <= 60);

    server.clock.advance(MINUTE);
    assert.equal((await socket.say(response.id, "Now")).seq, 61);
});

test("the longest message reaches a member on another process whole", async () => {
    const { author, responder, response } = await startChat(server);
    const twin = await server.startTwin();
    afterTest(twin.stop);
    const [sending, receiving] = await Promise.all([responder.connect(), author.connect(twin)]);

    await sending.say(response.id, "🥐".repeat(2000));
    assert.equal((await receiving.next("message")).body, "🥐".repeat(2000));
    assert.equal((await sending.say(response.id, "🥐".repeat(2001))).code, "invalid");
});

test("a stranger can neither read nor write a conversation", async () => {
    const { response } = await startChat(server);
    const stranger = await join(server);

    assert.equal((await (await stranger.connect()).say(response.id, "Hello")).code, "not_found");
    await assertRefused(stranger.request("GET", `/conversations/${response.id}/messages`), 404, "not_found");
    await assertRefused(
        stranger.request("POST", `/conversations/${response.id}/read`, { seq: 1 }),
        404,
        "not_found",
    );
});

test("the handshake takes the token as a subprotocol, and refuses a dead one", async () => {
    const member = await join(server);
    const socket = await openSocket(server, { protocols: ["bearer", member.token] });
    assert.deepEqual(await socket.settle(), { type: "pong" });

    await assert.rejects(openSocket(server, { protocols: ["bearer", "made-up"] }), /401/);
    await assert.rejects(openSocket(server, {}), /401/);
});

test("signing out closes that session's sockets and no others", async () => {
    const member = await join(server);
    const secondPhone = await signIn(server, member.email);
    const [leaving, staying] = await Promise.all([member.connect(), secondPhone.connect()]);

    await member.post("/auth/sign-out");
    assert.equal(await leaving.closed, 4401);
    assert.deepEqual(await staying.settle(), { type: "pong" });
});

test("an unreadable frame gets an error, and an oversized one closes only its own socket", async () => {
    const member = await join(server);
    const [socket, bystander] = await Promise.all([member.connect(), member.connect()]);

    socket.send("{not json");
    assert.equal((await socket.next("error")).code, "invalid");
    socket.send("x".repeat(40_000));
    assert.equal(await socket.closed, 1009);
    assert.deepEqual(await bystander.settle(), { type: "pong" });
});
