import assert from "node:assert/strict";
import { DAY, HOUR } from "@goodturn/rules/time";
import { parse } from "csv-parse/sync";
import { test } from "mocha";
import { purgeAccounts } from "../../server/actions/deletion/purge.js";
import { assertRefused } from "../support/caller.js";
import {
    acceptedChat,
    agree,
    complete,
    dealBetween,
    meetingIn,
    partOf,
    refer,
    VALUES,
} from "../support/exchanges.js";
import { agreedRing, SERVICES } from "../support/matches.js";
import { joinStreet } from "../support/members.js";
import { block } from "../support/moderation.js";
import { helpPost, itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
server.clock.moveTo("2030-06-01T12:00:00Z");

const rowsOf = (member) => member.getAll("/members/me/exchanges?year=2030&limit=2");
const yearsOf = async (member) => (await member.get("/members/me/exchanges/summary")).years;
const csvOf = async (member, year = 2030) =>
    parse(await member.get(`/members/me/exchanges.csv?year=${year}`), { from: 2 });
const valued = (chat, values) => agree(chat, "valuation", values).then(() => complete(chat));

test("the books keep the terms as accepted, and the values as last agreed", async () => {
    const [ada, ben] = await joinStreet(server, 2);
    const post = await ada.publish();
    const response = await ben.respond(post, "One tax return");
    await ada.patch(`/posts/${post.id}`, { offerText: "Ten lunches" });
    await ada.act(response, "accept");
    const chat = { author: ada, responder: ben, response };
    assert.deepEqual(await rowsOf(ada), []);

    await valued(chat, VALUES);
    await ben.put(partOf(chat, "valuation"), { currency: "EUR", given: 1, received: 2 });
    await ada.delete(`/posts/${post.id}`);
    assert.deepEqual(await csvOf(ada), [
        ["2030-06-01", "Corner Café", "Ten lunches", "One tax return", "120.50", "99.99", "GBP"],
    ]);
    assert.deepEqual((await csvOf(ben))[0].slice(2), [
        "One tax return",
        "Ten lunches",
        "99.99",
        "120.50",
        "GBP",
    ]);
});

test("each currency has a total of its own, and gifts are counted without a value", async () => {
    const [ada, ben] = await joinStreet(server, 2);
    for (const [currency, given] of [
        ["GBP", 10],
        ["GBP", 20],
        ["JPY", 5000],
        ["KWD", 1250],
    ]) {
        await valued(await dealBetween(ada, ben), { currency, given, received: 0 });
    }
    const share = await complete(await dealBetween(ada, ben, itemPost()));
    await complete(await dealBetween(ben, ada, helpPost(server.clock.now())));
    await assertRefused(ada.request("PUT", partOf(share, "valuation"), VALUES), 409, "wrong_state");

    const [{ counts, totals }] = await yearsOf(ada);
    assert.deepEqual(counts, { given: 6, received: 4 });
    assert.deepEqual(
        totals.map(({ currency, given }) => `${given} ${currency}`),
        ["30 GBP", "5000 JPY", "1250 KWD"],
    );
    assert.deepEqual(
        (await csvOf(ada)).map((cells) => cells[4]),
        ["0.10", "0.20", "5000", "1.250", "", ""],
    );
    assert.equal(new Set((await rowsOf(ada)).map(({ id }) => id)).size, 6);
});

test("members' text stays text in the CSV", async () => {
    const [ada, ben] = await joinStreet(server, 2);
    const guarded = [
        "=SUM(A1:A9)",
        "+44 lunches",
        "-2 hours' work",
        "@the studio",
        "00700",
        "3 May",
        "£1,200",
    ];
    const plain = ['Two "big" cakes,\nand tea', "3 marmalades", "寿司のランチ"];
    for (const text of [...guarded, ...plain]) await complete(await dealBetween(ada, ben, swapPost(), text));

    assert.deepEqual(
        (await csvOf(ada)).map((cells) => cells[3]),
        [...guarded.map((text) => `'${text}`), ...plain],
    );
});

test("a ring is one thing given and one received, unless their currencies differ", async () => {
    const { ada, ben, cy, legs } = await agreedRing(server);
    const chatOf = (responder, response) => ({
        responder,
        response,
        author: [ada, ben, cy].find(({ id }) => id === response.postAuthorId),
    });
    const chats = [chatOf(ada, legs.ada), chatOf(ben, legs.ben), chatOf(cy, legs.cy)];
    const [giving, receiving] = [chats[0], chats.find(({ author }) => author === ada)];
    await assertRefused(ada.request("PUT", partOf(giving, "valuation"), VALUES), 400, "invalid");
    for (const chat of chats) await valued(chat, { currency: "GBP", received: chat === giving ? 100 : 250 });

    const [{ kind, given, received }, ...others] = await rowsOf(ada);
    assert.deepEqual(
        [kind, given.what, given.amount, received.amount, others],
        ["ring", SERVICES.books.offer, 100, 250, []],
    );
    assert.equal(received.what, receiving.response.offerText);

    await agree(receiving, "valuation", { currency: "EUR", received: 300 });
    assert.deepEqual(
        (await csvOf(ada)).map((cells) => cells.slice(4)),
        [
            ["1.00", "", "GBP"],
            ["", "3.00", "EUR"],
        ],
    );
});

test("my rows outlast the other member's account, and nothing else of the exchange does", async () => {
    const chat = await acceptedChat(server);
    const { author: leaver, responder: ben } = chat;
    await agree(chat, "handover", meetingIn(server));
    await valued(chat, VALUES);
    for (const member of [leaver, ben]) await refer(member, chat, true);
    const download = await leaver.get("/members/me/export");
    const sections = ["exchanges", "handovers", "valuations", "referencesWritten", "referencesReceived"];
    assert.deepEqual(
        sections.map((name) => download[name].length),
        [2, 1, 1, 1, 1],
    );

    const expected = [(await csvOf(ben))[0].with(1, "Deleted member")];
    await leaver.post("/deletion-requests", {});
    assert.deepEqual(await csvOf(ben), expected);
    await purgeAccounts(server.context);
    assert.deepEqual(await csvOf(ben), expected);
    assert.equal(await server.db.ExchangeEntry.count({ where: { exchangeId: chat.response.id } }), 2);
    for (const model of ["Handover", "Valuation", "Reference"]) {
        assert.equal(await server.db[model].count({ where: { responseId: chat.response.id } }), 0);
    }
});

test("a block leaves the books whole, but closes the way to the chat", async () => {
    const { author, responder } = await complete(await acceptedChat(server));
    const before = await csvOf(author);
    await block(responder, author);
    assert.deepEqual(await csvOf(author), before);
    assert.equal((await rowsOf(author))[0].given.responseId, null);
});

test("dates and years are those of the member's own zone", async () => {
    server.clock.moveTo("2030-12-31T23:00:00Z");
    const chat = await acceptedChat(server);
    await chat.author.update({ timeZone: "America/Los_Angeles" });
    await chat.responder.update({ timeZone: "Europe/London" });
    server.clock.advance(3 * HOUR);
    await complete(chat);

    assert.equal((await csvOf(chat.author))[0][0], "2030-12-31");
    assert.deepEqual(await csvOf(chat.responder), []);
    assert.equal((await csvOf(chat.responder, 2031))[0][0], "2031-01-01");

    server.clock.advance(30 * DAY);
    await complete(await dealBetween(chat.author, chat.responder));
    const givenByYear = async (member) =>
        Object.fromEntries((await yearsOf(member)).map(({ year, counts }) => [year, counts.given]));
    assert.deepEqual(await givenByYear(chat.author), { 2030: 1, 2031: 1 });
    assert.deepEqual(await givenByYear(chat.responder), { 2031: 2 });
});
