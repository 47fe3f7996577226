import assert from "node:assert/strict";
import { RINGS_A_DAY } from "@goodturn/rules/rings";
import { test } from "mocha";
import { spendAllowance } from "../../server/actions/allowances.js";
import { assertRefused } from "../support/caller.js";
import {
    agreedRing,
    answerRing,
    joinRing,
    joinWithSwap,
    matchesOf,
    proposedRing,
    proposeRing,
    ringFor,
    SERVICES,
    stateFor,
    tryAnswer,
    tryProposal,
} from "../support/matches.js";
import { join } from "../support/members.js";
import { block } from "../support/moderation.js";
import { countOf, inboxOf, kindsOf } from "../support/notices.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const postStateOf = async (member) => (await member.get(`/posts/${member.swap.id}`)).state;

test("a proposal asks the other two, who each see it from their own seat", async () => {
    const { ada, ben, cy } = await joinRing(server);
    const socket = await ben.connect();
    const ring = await proposeRing(ada);

    assert.deepEqual(await socket.next("ring"), { type: "ring", id: ring.id });
    const { state, seats } = await ringFor(ben, ring);
    assert.equal(state, "proposed");
    assert.deepEqual(
        seats.map(({ member, gives, answer }) => [member.id, gives, answer]),
        [
            [ben.id, SERVICES.photos.offer, null],
            [cy.id, SERVICES.plumbing.offer, null],
            [ada.id, SERVICES.books.offer, "agreed"],
        ],
    );
    assert.equal((await matchesOf(cy))[0].ringId, ring.id);

    await server.runQueuedJobs();
    const mail = inboxOf(server, ben).find(
        ({ subject }) => subject === "Ada's Ledgers proposed a three-way ring",
    );
    assert.match(mail.text, /“Monthly bookkeeping” from Ada's Ledgers/);
    assert.equal(await countOf(ada, "ring_proposed"), 0);
});

test("nothing is made until the last agrees, and then three accepted responses with their chats", async () => {
    const { ada, ben, cy, ring } = await proposedRing(server);
    await answerRing(ben, ring, "agree");
    assert.deepEqual(await ben.getAll("/conversations"), []);

    await ada.patch(`/posts/${ada.swap.id}`, { offerText: "Five minutes of bookkeeping" });
    assert.equal((await answerRing(cy, ring, "agree")).state, "agreed");
    assert.equal((await answerRing(cy, ring, "agree")).state, "agreed");

    for (const [giver, receiver] of [
        [ada, ben],
        [ben, cy],
        [cy, ada],
    ]) {
        const [leg, ...more] = await giver.getAll("/members/me/responses");
        assert.deepEqual(
            [leg.state, leg.postId, leg.post.state, more],
            ["accepted", receiver.swap.id, "matched", []],
        );
        assert.deepEqual(leg.ringLeg, {
            ringId: ring.id,
            giverId: giver.id,
            receiverId: receiver.id,
            text: giver.swap.offerText,
        });
        assert.equal((await giver.getAll("/conversations")).length, 2);
    }
    assert.deepEqual(await kindsOf(ada), ["ring_agreed"]);
    assert.deepEqual(
        (await ringFor(ada, ring)).seats.map(({ leg }) => leg.responseId !== null),
        [true, false, true],
    );
});

test("a ring is completed when each leg is", async () => {
    const { ada, ben, cy, ring, legs } = await agreedRing(server);
    for (const [leg, ...parties] of [
        [legs.ada, ada, ben],
        [legs.ben, ben, cy],
        [legs.cy, cy, ada],
    ]) {
        assert.equal(await stateFor(ada, ring), "agreed");
        for (const party of parties) await party.act(leg, "complete");
    }
    assert.deepEqual(
        (await cy.getAll("/rings")).map(({ state }) => state),
        ["completed"],
    );
    assert.equal(await postStateOf(ada), "closed");
});

test("three members who propose at the same moment share one agreed ring", async () => {
    const { ada, ben, cy } = await joinRing(server);
    const replies = await Promise.all([
        tryProposal(ada, cy, ben),
        tryProposal(ben, ada, cy),
        tryProposal(cy, ben, ada),
    ]);

    assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);
    assert.equal(await stateFor(ada, replies[0].body), "agreed");
});

test("a last agreement and an ordinary accept at the same moment never both win", async () => {
    for (let round = 0; round < 6; round++) {
        const { street, ben, cy, ring } = await proposedRing(server);
        const rival = await (await join(server, street)).respond(ben.swap);
        await answerRing(ben, ring, "agree");

        const [agreement, accept] = await Promise.all([
            tryAnswer(cy, ring, "agree"),
            ben.request("PATCH", `/responses/${rival.id}`, { action: "accept" }),
        ]);

        assert.equal([agreement, accept].filter(({ status }) => status === 200).length, 1);
        assert.equal((await ben.get(`/posts/${ben.swap.id}`)).acceptedCount, 1);
        assert.equal(
            await server.db.Response.count({ where: { ringId: ring.id } }),
            agreement.status === 200 ? 3 : 0,
        );
    }
});

test("of two rings through one post, the first agreed lapses the other", async () => {
    const { street, ada, ben, cy, ring } = await proposedRing(server);
    const other = await proposeRing(await joinWithSwap(server, street, "plumbing", "photos"));
    for (const member of [ben, cy]) await answerRing(member, ring, "agree");
    assert.equal(await stateFor(ada, other), "lapsed");
});

test("a pending response between two of the three becomes their leg", async () => {
    const { ada, ben, cy, ring } = await proposedRing(server);
    const pending = await ada.respond(ben.swap, "Would you swap for a tax return?");
    for (const member of [ben, cy]) await answerRing(member, ring, "agree");

    const legs = await ada.getAll("/members/me/responses");
    assert.deepEqual(
        legs.map(({ id, state, offerText }) => [id, state, offerText]),
        [[pending.id, "accepted", SERVICES.books.offer]],
    );
});

test("only a real ring can be proposed, in its own direction", async () => {
    const { ada, ben, cy } = await joinRing(server);
    await assertRefused(tryProposal(ada, ben, cy), 409, "wrong_state");
    await block(ben, cy);
    await assertRefused(tryProposal(ada, cy, ben), 409, "wrong_state");
    assert.deepEqual(await ben.getAll("/rings"), []);
});

test("a member can propose only so many rings a day", async () => {
    const { ada, ben, cy } = await joinRing(server);
    for (let count = 0; count < RINGS_A_DAY.max; count++)
        await spendAllowance(server.context, RINGS_A_DAY, ada.id);
    await assertRefused(tryProposal(ada, cy, ben), 429, "rate_limited");
    assert.deepEqual(await ben.getAll("/rings"), []);
});
