import assert from "node:assert/strict";
import { MATCH_NOTICES_A_DAY } from "@goodturn/rules/matches";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { complete, partOf } from "../support/exchanges.js";
import {
    agreedRing,
    joinRing,
    joinWithSwap,
    matchesOf,
    matchKindsOf,
    SERVICES,
    swapOf,
} from "../support/matches.js";
import { join, newStreet, northOf } from "../support/members.js";
import { kindsOf, subjectsOf } from "../support/notices.js";
import { idsOf, itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

async function joinPair(street = newStreet()) {
    const ada = await joinWithSwap(server, street, "books", "photos");
    const ben = await joinWithSwap(server, { ...street, businessName: "Ben's Lens" }, "photos", "books");
    return { street, ada, ben };
}

test("two-way matches come first, then rings, then one-way ones, each with its reason", async () => {
    const { street, ada, ben, cy } = await joinRing(server);
    const dee = await joinWithSwap(server, { ...street, businessName: "Dee's Drips" }, "plumbing", "books");

    const matches = await matchesOf(ada);

    assert.deepEqual(
        matches.map(({ kind, posts }) => [kind, ...idsOf(posts)]),
        [
            ["two-way", dee.swap.id],
            ["ring", cy.swap.id, ben.swap.id],
            ["one-way", cy.swap.id],
        ],
    );
    assert.deepEqual(
        matches.map(({ reason }) => reason),
        [
            "Dee's Drips offers plumbing, and could use your bookkeeping.",
            "You supply bookkeeping to Ben's Lens, who supplies photography to Cy's Pipes, who supplies plumbing to you.",
            "Cy's Pipes offers plumbing, but has asked for something else in return.",
        ],
    );
});

test("the very trade beats a neighbouring one, shared words beat distance, and then the nearer wins", async () => {
    const street = newStreet();
    const offerAt = async (km, offerText) =>
        (await join(server, northOf(street, km))).publish(swapPost({ offerText, wantText: "A massage" }));
    const neighbouring = await offerAt(0, "Bookkeeping");
    const far = await offerAt(2, "Accountancy");
    const near = await offerAt(1, "Accountancy");
    const worded = await offerAt(2.5, "Tax returns");
    const ada = await join(server, street);
    const swap = await ada.publish(swapPost({ wantText: "Help with my tax return" }));

    const matches = await ada.getAll(`/posts/${swap.id}/matches?limit=3`);

    assert.deepEqual(idsOf(matches.flatMap(({ posts }) => posts)), idsOf([worded, near, far, neighbouring]));
    await assertRefused(ada.request("GET", `/posts/${swap.id}/matches?cursor=-1`), 400, "invalid");
});

test("a service outside the vocabulary matches on its distinctive words, and is quoted", async () => {
    const street = newStreet();
    await joinWithSwap(server, { ...street, businessName: "Hawk Hill" }, "falconry", "web");
    const [match] = await matchesOf(await joinWithSwap(server, street, "web", "falconry"));
    assert.equal(match.reason, "Hawk Hill offers “Falconry displays”, and could use your web design.");
});

test("an edit is read at once, and a post that is no open swap has no matches", async () => {
    const { ada, ben } = await joinPair();
    await ben.patch(`/posts/${ben.swap.id}`, { wantText: SERVICES.web.want });
    assert.deepEqual(await matchKindsOf(ada), ["one-way"]);

    await ada.patch(`/posts/${ada.swap.id}`, { action: "close" });
    assert.deepEqual(await matchesOf(ada), []);
    assert.deepEqual(await matchesOf({ ...ada, swap: await ada.publish(itemPost()) }), []);
});

test("posts read with an earlier vocabulary are read again, also one that reopens later", async () => {
    const { ada, ben } = await joinPair();
    await ben.act(await ada.respond(ben.swap), "accept");
    const outdated = { offerKeys: [], wantKeys: [], vocabularyVersion: "earlier" };
    await server.db.Post.update(outdated, { where: { id: [ada.swap.id, ben.swap.id] } });

    await server.runJob("reread-outdated");
    await ben.patch(`/posts/${ben.swap.id}`, { action: "reopen" });

    assert.deepEqual([await matchKindsOf(ada), await matchKindsOf(ben)], [["two-way"], ["two-way"]]);
});

test("a dismissed match stays away for its dismisser only, unless it turns into another kind", async () => {
    const { ada, ben } = await joinPair();
    const dismiss = () =>
        ada.post(`/posts/${ada.swap.id}/dismissals`, { kind: "two-way", postIds: [ben.swap.id] });
    await dismiss();
    await dismiss();
    assert.deepEqual([await matchKindsOf(ada), await matchKindsOf(ben)], [[], ["two-way"]]);

    await ben.patch(`/posts/${ben.swap.id}`, { wantText: SERVICES.web.want });
    assert.deepEqual(await matchKindsOf(ada), ["one-way"]);
});

test("matches are gathered by open swap, with the response that is already under way", async () => {
    const { ada, ben } = await joinPair();
    const response = await ada.respond(ben.swap);
    await ada.publish(itemPost());
    const lonely = await ada.publish(swapOf("web", "falconry"));

    const gathered = await ada.getAll("/members/me/matches");

    assert.deepEqual(
        gathered.map(({ post, total }) => [post.id, total]),
        [
            [lonely.id, 0],
            [ada.swap.id, 1],
        ],
    );
    assert.equal(gathered[1].matches[0].responseId, response.id);
});

test("gathered matches come five swaps a page", async () => {
    const { ada } = await joinPair();
    for (let more = 0; more < 5; more++) await ada.publish(swapOf("web", "falconry"));

    const { items, nextCursor } = await ada.get("/members/me/matches");
    const rest = await ada.getAll("/members/me/matches", nextCursor);
    assert.deepEqual([items.length, idsOf(rest), rest[0].total], [5, [ada.swap.id], 1]);
});

test("a new two-way match raises one notice, and editing either post raises no other", async () => {
    const street = newStreet();
    const ada = await joinWithSwap(server, street, "books", "photos");
    await server.runQueuedJobs();
    const ben = await joinWithSwap(server, { ...street, businessName: "Ben's Lens" }, "photos", "books");
    await server.runQueuedJobs();
    await ben.patch(`/posts/${ben.swap.id}`, { offerText: "Product photography" });
    await ada.patch(`/posts/${ada.swap.id}`, { title: "Books for pictures" });
    await server.runQueuedJobs();

    assert.deepEqual([await kindsOf(ada), await kindsOf(ben)], [["match_found"], []]);
    assert.deepEqual(subjectsOf(server, ada), ["Ben's Lens is a match for your swap"]);
    assert.equal((await ada.getAll("/notices"))[0].href, `/post/${ada.swap.id}/matches`);
});

test("a new ring raises one notice each, and a one-way match none", async () => {
    const { street, ada, ben } = await joinRing(server);
    await joinWithSwap(server, street, "plumbing", "web");
    await server.runQueuedJobs();
    assert.deepEqual([await kindsOf(ada), await kindsOf(ben)], [["ring_found"], ["ring_found"]]);
});

test("a notice follows the recipient's own radius and toggle", async () => {
    const street = newStreet();
    const waiting = (profile) => joinWithSwap(server, { ...street, ...profile }, "books", "photos");
    const wide = await waiting({ radiusKm: 5 });
    const narrow = await waiting({ radiusKm: 3 });
    const quiet = await waiting({ radiusKm: 5, notifyPrefs: { matches: false } });
    await joinWithSwap(server, { ...northOf(street, 4), radiusKm: 1 }, "photos", "books");
    await server.runQueuedJobs();

    assert.deepEqual(await Promise.all([wide, narrow, quiet].map(kindsOf)), [["match_found"], [], []]);
    assert.deepEqual(subjectsOf(server, quiet), []);
});

test("a member hears of only so many matches a day", async () => {
    const { ada, ben } = await joinPair();
    for (let count = 0; count < MATCH_NOTICES_A_DAY.max; count++)
        await ben.publish(swapOf("photos", "books"));
    await server.runQueuedJobs();
    assert.equal((await kindsOf(ada)).length, MATCH_NOTICES_A_DAY.max);
});

const metSwapsOf = async (member, chat) => idsOf((await member.get(partOf(chat, "exchange"))).metSwaps);

test("a swap that is completed on the other's post names one's own that still asks for the same", async () => {
    const { ada, ben } = await joinPair();
    await ada.publish(swapOf("books", "plumbing"));
    const chat = { response: await ada.respond(ben.swap, SERVICES.books.offer) };
    await ben.act(chat.response, "accept");
    await ben.act(chat.response, "complete");
    assert.deepEqual(await metSwapsOf(ada, chat), []);

    await ada.act(chat.response, "complete");
    server.clock.advance(1000);
    await ada.publish(swapOf("books", "photos"));
    assert.deepEqual([await metSwapsOf(ada, chat), await metSwapsOf(ben, chat)], [[ada.swap.id], []]);

    await ada.patch(`/posts/${ada.swap.id}`, { action: "close" });
    assert.deepEqual(await metSwapsOf(ada, chat), []);
});

test("a ring's leg closes the receiver's swap, and names their other one that asks for the same", async () => {
    const { ada, ben, legs } = await agreedRing(server);
    const other = await ben.publish(swapOf("web", "books"));
    const chat = await complete({ author: ben, responder: ada, response: legs.ada });
    assert.deepEqual([await metSwapsOf(ben, chat), await metSwapsOf(ada, chat)], [[other.id], []]);
});
