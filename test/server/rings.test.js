import assert from "node:assert/strict";
import { PROPOSAL_LIFETIME, RINGS_A_DAY } from "@goodturn/rules/rings";
import { MINUTE } from "@goodturn/rules/time";
import { test } from "mocha";
import { spendAllowance } from "../../server/actions/allowances.js";
import { assertRefused } from "../support/caller.js";
import {
    agreedRing,
    answerRing,
    joinRing,
    joinWithSwap,
    matchesOf,
    matchKindsOf,
    proposedRing,
    proposeRing,
    SERVICES,
} from "../support/matches.js";
import { join } from "../support/members.js";
import { block, joinAsModerator } from "../support/moderation.js";
import { inboxOf, kindsOf } from "../support/notices.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const moderator = await joinAsModerator(server);

const ringFor = (member, { id }) => member.get(`/rings/${id}`);
const stateFor = async (member, ring) => (await ringFor(member, ring)).state;
const postStateOf = async (member) => (await member.get(`/posts/${member.swap.id}`)).state;
const tryAnswer = (member, ring, action) => member.request("PATCH", `/rings/${ring.id}`, { action });
const tryProposal = (member, supplier, receiver) =>
    member.request("POST", `/posts/${member.swap.id}/rings`, {
        postIds: [supplier.swap.id, receiver.swap.id],
    });
const countOf = async (member, kind) => (await kindsOf(member)).filter((other) => other === kind).length;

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

test("a decline ends the ring, tells the others, and none of the three is offered it again", async () => {
    const { ada, ben, cy, ring } = await proposedRing(server);
    assert.equal((await answerRing(ben, ring, "decline")).state, "declined");

    await assertRefused(tryAnswer(cy, ring, "agree"), 409, "wrong_state");
    await assertRefused(tryProposal(ada, cy, ben), 409, "wrong_state");
    for (const member of [ada, ben, cy]) {
        assert.deepEqual(await matchKindsOf(member), ["one-way"]);
        assert.equal(await countOf(member, "ring_declined"), member === ben ? 0 : 1);
    }
});

const LAPSES = {
    "a week has passed": () => server.clock.advance(PROPOSAL_LIFETIME),
    "a post is closed": ({ ben }) => ben.patch(`/posts/${ben.swap.id}`, { action: "close" }),
    "a post is deleted": ({ ben }) => ben.delete(`/posts/${ben.swap.id}`),
    "a post expires": ({ ben }) =>
        server.db.Post.update({ expiresAt: server.clock.now() }, { where: { id: ben.swap.id } }),
    "a member is suspended": ({ ben }) => moderator.suspend(ben, "Spam"),
    async "a post is matched, though it reopens"({ street, ben }) {
        await ben.act(await (await join(server, street)).respond(ben.swap), "accept");
        await ben.patch(`/posts/${ben.swap.id}`, { action: "reopen" });
    },
    async "a post is hidden, though it comes back"({ ben }) {
        await moderator.hide(ben.swap, "Spam");
        await moderator.delete(`/moderation/hidden-posts/${ben.swap.id}`);
    },
    async "the other two block, though they unblock"({ ada, ben }) {
        await block(ben, ada);
        await ben.delete(`/blocks/${ada.id}`);
    },
};

for (const [cause, happen] of Object.entries(LAPSES)) {
    test(`a proposal lapses when ${cause}`, async () => {
        const scene = await proposedRing(server);
        await answerRing(scene.ben, scene.ring, "agree");
        await happen(scene);

        assert.equal(await stateFor(scene.cy, scene.ring), "lapsed");
        await assertRefused(tryAnswer(scene.cy, scene.ring, "agree"), 409, "wrong_state");
        assert.deepEqual(await scene.cy.getAll("/conversations"), []);
    });
}

for (const cause of ["a post is closed", "a week has passed"]) {
    test(`only those who had agreed are told, once, of a lapse because ${cause}`, async () => {
        const scene = await proposedRing(server);
        await LAPSES[cause](scene);
        for (const wait of [MINUTE, PROPOSAL_LIFETIME]) {
            server.clock.advance(wait);
            await server.runJob("notice-lapsed-rings");
            assert.deepEqual(
                [await countOf(scene.ada, "ring_lapsed"), await countOf(scene.cy, "ring_lapsed")],
                [1, 0],
            );
        }
    });
}

test("a hidden post's words leave the proposal", async () => {
    const { ada, ben, ring } = await proposedRing(server);
    await moderator.hide(ben.swap, "Spam");
    assert.deepEqual(
        (await ringFor(ada, ring)).seats.map(({ gives }) => gives !== null),
        [true, false, true],
    );
});

test("a suggested ring's mail says what the reader would get and give, and a broken one's what is off", async () => {
    const { ada, ben, cy } = await joinRing(server);
    await server.runQueuedJobs();
    assert.match(
        inboxOf(server, ada)[0].text,
        /You get: “Any plumbing job” from Cy's Pipes\nYou give: “Monthly bookkeeping” to Ben's Lens/,
    );

    const ring = await proposeRing(ada);
    await answerRing(ben, ring, "agree");
    const { seats } = await answerRing(cy, ring, "agree");
    await cy.act({ id: seats[0].leg.responseId }, "withdraw");
    await server.runQueuedJobs();
    assert.match(inboxOf(server, ada).at(-1).text, /What you were to get has been called off/);
    assert.match(inboxOf(server, ben).at(-1).text, /The part between the other two has been called off/);
});

const FALLS = {
    "the giver withdraws": ["ada", ({ ada, legs }) => ada.act(legs.ada, "withdraw")],
    "the receiver declines": ["ben", ({ ben, legs }) => ben.act(legs.ada, "decline")],
    "the receiver deletes their post": ["ben", ({ ben }) => ben.delete(`/posts/${ben.swap.id}?confirm=true`)],
    "one blocks the other": ["ben", ({ ada, ben }) => block(ben, ada)],
};

for (const [cause, [causer, happen]] of Object.entries(FALLS)) {
    test(`when ${cause}, the other two are told and their legs stand`, async () => {
        const scene = await agreedRing(server);
        await happen(scene);

        for (const name of ["ada", "ben", "cy"]) {
            assert.equal(await countOf(scene[name], "ring_broken"), name === causer ? 0 : 1, name);
        }
        const { state, seats } = await ringFor(scene.cy, scene.ring);
        assert.equal(state, "broken");
        assert.deepEqual(
            seats.map(({ leg }) => leg.state === "accepted"),
            [true, false, true],
        );
    });
}

test("a ring outlives a purged member, with an empty seat", async () => {
    const { ada, ben, cy, ring, legs } = await agreedRing(server);
    await server.db.Account.destroy({ where: { id: ada.id } });

    const { state, seats } = await ringFor(ben, ring);
    assert.equal(state, "broken");
    assert.deepEqual(
        seats.map(({ member }) => member?.id),
        [ben.id, cy.id, undefined],
    );
    assert.equal((await ben.get(`/responses/${legs.ben.id}`)).ringLeg.receiverId, cy.id);
});
