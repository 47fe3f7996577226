import assert from "node:assert/strict";
import { overlapsOf } from "@goodturn/rules/handovers";
import { DAY, HOUR, later, MINUTE } from "@goodturn/rules/time";
import ICAL from "ical.js";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import {
    acceptedChat,
    agree,
    confirming,
    dealBetween,
    meetingIn,
    partOf,
    VALUES,
} from "../support/exchanges.js";
import { joinStreet, startChat } from "../support/members.js";
import { block } from "../support/moderation.js";
import { inboxOf, kindsOf, tick } from "../support/notices.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const propose = async (member, chat, terms) => (await member.put(partOf(chat, "handover"), terms)).handover;
const tryConfirm = (member, chat, handover) =>
    member.request("PATCH", partOf(chat, "handover"), confirming(handover));
const tryRelease = (member, chat) => member.request("POST", partOf(chat, "no-show"));
const countOf = async (member, kind) => (await kindsOf(member)).filter((other) => other === kind).length;
const waitingFor = async (member) => (await member.getAll("/members/me/waiting")).map(({ kind }) => kind);

async function wait(span) {
    server.clock.advance(span);
    await tick(server);
}

test("only the other party confirms, and only the proposal that they saw", async () => {
    const chat = await acceptedChat(server);
    const { author, responder } = chat;
    const socket = await author.connect();
    const first = await propose(responder, chat, meetingIn(server));
    assert.deepEqual(await socket.next("exchange"), { type: "exchange", id: chat.response.id });
    await assertRefused(tryConfirm(responder, chat, first), 403, "not_allowed");

    const terms = meetingIn(server, DAY);
    const second = await propose(responder, chat, terms);
    await assertRefused(tryConfirm(author, chat, first), 409, "wrong_state");
    await tryConfirm(author, chat, second);

    assert.ok((await propose(responder, chat, terms)).confirmedAt, "a late retry undoes nothing");
    assert.equal(await countOf(author, "handover_proposed"), 2);
});

test("a handover needs an accepted response and a time to come", async () => {
    const chat = await startChat(server);
    const attempt = (span) => chat.author.request("PUT", partOf(chat, "handover"), meetingIn(server, span));
    await assertRefused(attempt(HOUR), 409, "wrong_state");
    await chat.author.act(chat.response, "accept");
    await assertRefused(attempt(-MINUTE), 400, "invalid");

    for (let hours = 1; hours <= 10; hours += 1) assert.equal((await attempt(hours * HOUR)).status, 200);
    await assertRefused(attempt(DAY), 429, "rate_limited");
});

test("each party is reminded once, also at short notice, and not of what was called off", async () => {
    const [usual, sudden, cancelled, blocked] = await Promise.all(
        [1, 2, 3, 4].map(() => acceptedChat(server)),
    );
    for (const chat of [usual, cancelled, blocked]) await agree(chat, "handover", meetingIn(server));
    await agree(sudden, "handover", meetingIn(server, 40 * MINUTE));
    await cancelled.responder.delete(partOf(cancelled, "handover"));
    await block(blocked.author, blocked.responder);
    const reminders = ({ author, responder }) =>
        Promise.all([author, responder].map((member) => countOf(member, "handover_soon")));

    await wait(25 * MINUTE);
    assert.deepEqual(
        [await reminders(usual), await reminders(sudden)],
        [
            [0, 0],
            [1, 1],
        ],
    );
    await wait(100 * MINUTE);
    await wait(10 * MINUTE);
    assert.deepEqual(await reminders(usual), [1, 1]);
    assert.deepEqual([...(await reminders(cancelled)), ...(await reminders(blocked))], [0, 0, 0, 0]);
    const mails = inboxOf(server, usual.responder).filter(({ subject }) => subject.startsWith("Reminder"));
    assert.deepEqual(
        mails.map(({ text }) => text.includes("Where: Side door")),
        [true],
    );
});

test("the author releases a no-show once the time has passed, and the post reopens", async () => {
    const chat = await acceptedChat(server);
    const { author, responder, response } = chat;
    await assertRefused(tryRelease(author, chat), 409, "wrong_state");
    await agree(chat, "handover", meetingIn(server));
    await assertRefused(tryRelease(author, chat), 409, "wrong_state");

    await wait(4 * HOUR);
    await assertRefused(tryRelease(responder, chat), 403, "not_allowed");
    assert.equal((await tryRelease(author, chat)).body.given, null);
    const { state, endReason, post } = await responder.get(`/responses/${response.id}`);
    assert.deepEqual([state, endReason, post.state], ["declined", "no_show", "open"]);
    assert.equal(await countOf(responder, "response_ended"), 1);
});

test("a quarter of an hour after an agreed handover overlaps it, and half an hour does not", async () => {
    const [ada, ben, cy] = await joinStreet(server, 3);
    const { handover } = await agree(await dealBetween(ben, ada), "handover", meetingIn(server));
    const elsewhere = await dealBetween(cy, ada);
    const agreed = await ada.getAll("/members/me/handovers");
    const overlapsAfter = (span) =>
        overlapsOf({ responseId: elsewhere.response.id, startsAt: later(handover.startsAt, span) }, agreed);

    assert.deepEqual(
        overlapsAfter(15 * MINUTE).map(({ id }) => id),
        [handover.id],
    );
    assert.deepEqual(overlapsAfter(30 * MINUTE), []);
    assert.deepEqual(overlapsOf(handover, agreed), []);
    assert.deepEqual(await cy.getAll("/members/me/handovers"), []);
});

test("Waiting for you follows an exchange to its end, and nothing completes by itself", async () => {
    const chat = await startChat(server);
    const { author, responder, response } = chat;
    assert.deepEqual([await waitingFor(author), await waitingFor(responder)], [["response"], []]);

    await author.act(response, "accept");
    await propose(author, chat, meetingIn(server));
    await author.put(partOf(chat, "valuation"), VALUES);
    await author.act(response, "complete");
    assert.deepEqual(await waitingFor(author), []);
    assert.deepEqual(await waitingFor(responder), ["handover", "completion", "valuation"]);

    await wait(20 * DAY);
    assert.deepEqual(await waitingFor(responder), ["completion", "valuation"]);
    await responder.act(response, "complete");
    assert.deepEqual(await waitingFor(responder), ["valuation"]);
    await block(author, responder);
    assert.deepEqual(await waitingFor(responder), []);
});

test("another parser reads the calendar entry at the right hour across a clock change", async () => {
    // London's clocks go forward on the night of 27 March 2027.
    server.clock.moveTo("2027-03-27T12:00:00Z");
    const chat = await acceptedChat(server);
    await chat.author.update({ timeZone: "Europe/London" });
    const place = `Café yard; ring twice, then wait\nEND:VEVENT ${"🥐".repeat(30)}`;
    async function eventFor(startsAt) {
        await agree(chat, "handover", { startsAt, place });
        const { headers, body } = await chat.author.request("GET", partOf(chat, "handover.ics"));
        assert.match(headers.get("Content-Type"), /^text\/calendar/);
        return new ICAL.Event(ICAL.Component.fromString(body).getFirstSubcomponent("vevent"));
    }

    const event = await eventFor("2027-03-28T17:00:00+01:00");
    assert.equal(event.startDate.toJSDate().toISOString(), "2027-03-28T16:00:00.000Z");
    assert.deepEqual(
        [event.summary, event.location, String(event.duration)],
        ["Handover with Corner Café", place, "PT30M"],
    );
    assert.match((await chat.author.getAll("/notices"))[0].title, /28 March, 17:00$/);

    server.clock.advance(MINUTE);
    const moved = await eventFor("2027-03-27T17:00:00+00:00");
    assert.equal(moved.uid, event.uid);
    assert.ok(moved.sequence > event.sequence);
});
