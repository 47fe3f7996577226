import assert from "node:assert/strict";
import { PROPOSAL_LIFETIME } from "@goodturn/rules/rings";
import { MINUTE } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import {
    agreedRing,
    answerRing,
    joinRing,
    matchKindsOf,
    proposedRing,
    proposeRing,
    ringFor,
    stateFor,
    tryAnswer,
    tryProposal,
} from "../support/matches.js";
import { join } from "../support/members.js";
import { block, joinAsModerator } from "../support/moderation.js";
import { countOf, inboxOf } from "../support/notices.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const moderator = await joinAsModerator(server);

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
