import assert from "node:assert/strict";
import { SIGN_IN_STEPS_PER_NETWORK } from "@goodturn/rules/rateLimits";
import { DAY, later } from "@goodturn/rules/time";
import { test } from "mocha";
import { ROUTES } from "../../server/routes/index.js";
import { assertRefused, createCaller } from "../support/caller.js";
import { joinRing } from "../support/matches.js";
import { joinStreet, profileOf, signIn } from "../support/members.js";
import { reportOn } from "../support/moderation.js";
import { helpPost, idsOf, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const ONE_STEP = { ...SIGN_IN_STEPS_PER_NETWORK, name: "one-step", max: 1 };
const STRICT_PATH = "/auth/passkey/options";

const server = await serverForFile({
    settings: { TRUST_PROXY: "loopback" },
    routes: ROUTES.map((route) =>
        route.path === STRICT_PATH ? { ...route, networkLimit: ONE_STEP } : route,
    ),
});

/** For each create, given three neighbours who make a ring: the post in its path, a body and a changed one. */
const CREATES = {
    "/posts": () => [null, swapPost(), swapPost({ title: "Another title" })],
    "/posts/:id/responses": ({ ben }) => [ben.swap, { offerText: "One offer" }, { offerText: "Another" }],
    "/posts/:id/invitations": ({ ada, ben, cy }) => [ada.swap, { memberId: ben.id }, { memberId: cy.id }],
    "/posts/:id/rings": ({ ada, ben, cy }) => [
        ada.swap,
        { postIds: idsOf([cy.swap, ben.swap]) },
        { postIds: idsOf([ben.swap, cy.swap]) },
    ],
    "/blocks": ({ ben, cy }) => [null, { memberId: ben.id }, { memberId: cy.id }],
    "/reports": ({ ben, cy }) => [null, reportOn("member", ben), reportOn("member", cy)],
    "/saved-searches": () => [null, { q: "chairs" }, { q: "tables" }],
};

for (const [route, exampleFor] of Object.entries(CREATES)) {
    test(`POST ${route} gives a retry the first result, and names it if the body has changed`, async () => {
        const neighbours = await joinRing(server);
        const [post, body, changedBody] = exampleFor(neighbours);
        const send = (sent) =>
            neighbours.ada.request("POST", route.replace(":id", post?.id), sent, {
                "Idempotency-Key": "one",
            });

        const [first, retry] = await Promise.all([send(body), send(body)]);
        assert.deepEqual([first.status, retry.status, retry.body], [201, 201, first.body]);
        const { recordId } = await assertRefused(send(changedBody), 409, "wrong_state");
        assert.equal(recordId, first.body.id);
    });
}

test("a key names the earlier record when its request only repeated that", async () => {
    const [member, other] = await joinStreet(server, 2);
    const key = { "Idempotency-Key": "one" };
    const first = await member.post("/reports", reportOn("member", other));
    await member.post("/reports", reportOn("member", other), key);

    const changed = member.request("POST", "/reports", reportOn("member", other, { reason: "other" }), key);
    assert.equal((await assertRefused(changed, 409, "wrong_state")).recordId, first.id);
});

test("a late retry of a block does not undo an unblock", async () => {
    const [member, other] = await joinStreet(server, 2);
    const block = () =>
        member.request("POST", "/blocks", { memberId: other.id }, { "Idempotency-Key": "one" });
    await block();
    await member.delete(`/blocks/${other.id}`);

    await assertRefused(block(), 404, "not_found");
    assert.deepEqual(await member.getAll("/blocks"), []);
});

test("the PUT that creates a member answers 201, and later ones 200", async () => {
    const caller = await signIn(server);
    const save = async () => (await caller.request("PUT", "/members/me", profileOf())).status;
    assert.deepEqual([await save(), await save()], [201, 200]);
});

test("a feed request with an empty type asks for every type", async () => {
    const [member] = await joinStreet(server, 1);
    const post = await member.publish();
    assert.deepEqual(idsOf(await member.feed("&type=")), [post.id]);
    assert.deepEqual(idsOf(await member.getAll("/map/pins?type=")), [post.id]);
});

test("an instant needs its offset, but not its seconds", async () => {
    const [member] = await joinStreet(server, 1);
    const now = server.clock.now();
    const day = later(now, 2 * DAY)
        .toISOString()
        .slice(0, 10);

    const post = await member.publish(helpPost(now, { neededBy: `${day}T17:00+01:00` }));
    assert.equal(post.neededBy, `${day}T16:00:00.000Z`);
    const local = member.request("POST", "/posts", helpPost(now, { neededBy: `${day}T17:00` }));
    const { fields } = await assertRefused(local, 400, "invalid");
    assert.deepEqual(fields, { neededBy: "Give a date and time with its offset from UTC." });
});

test("a network's limit counts a whole IPv6 /64 as one, and each IPv4 address apart", async () => {
    const statuses = {
        "2001:db8:0:1::1": 200,
        "2001:db8:0:1:abcd::2": 429,
        "2001:db8:0:2::1": 200,
        "192.0.2.1": 200,
        "::ffff:192.0.2.1": 429,
        "::ffff:192.0.2.2": 200,
    };
    for (const [address, expected] of Object.entries(statuses)) {
        const headers = { "X-Forwarded-For": address };
        const { status } = await createCaller(server).request("POST", STRICT_PATH, {}, headers);
        assert.equal(status, expected, address);
    }
});
