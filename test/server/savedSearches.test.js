import assert from "node:assert/strict";
import { MAX_SAVED_SEARCHES, MAX_SEARCH_NOTICES_A_DAY } from "@goodturn/rules/search";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { join, joinStreet, newStreet, northOf } from "../support/members.js";
import { block } from "../support/moderation.js";
import { kindsOf, subjectsOf } from "../support/notices.js";
import { itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const tryToSave = (member, q) => member.request("POST", "/saved-searches", { q });
const save = (member, q, type) => member.post("/saved-searches", { q, type });

async function publish(author, fields = itemPost()) {
    const post = await author.publish(fields);
    await server.runQueuedJobs();
    return post;
}

test("a new post raises one notice and one mail, however many searches it fits", async () => {
    const [author, member] = await joinStreet(server, 2);
    await Promise.all([save(member, "cafe"), save(member, "chair", "share")]);
    const post = await publish(author);
    await author.patch(`/posts/${post.id}`, { quantity: "5" });
    await server.runQueuedJobs();

    const notices = await member.getAll("/notices");
    assert.deepEqual(
        notices.map(({ kind, href }) => [kind, href]),
        [["search_hit", `/post/${post.id}`]],
    );
    assert.deepEqual(subjectsOf(server, member), ["New for your saved search: Six café chairs"]);
});

test("only those who would find the post, and still want to, are told", async () => {
    const street = newStreet();
    const [author, blocker, muted, finished, swapper, keen] = await joinStreet(server, 6, street);
    const distant = await join(server, northOf(street, 3.1));
    await Promise.all([author, blocker, muted, distant, keen].map((member) => save(member, "chairs")));
    await save(swapper, "chairs", "swap");
    await finished.delete(`/saved-searches/${(await save(finished, "chairs")).id}`);
    await muted.update({ notifyPrefs: { savedSearches: false } });
    await block(blocker, author);
    await publish(author);

    for (const member of [author, blocker, muted, finished, swapper, distant])
        assert.deepEqual(await kindsOf(member), []);
    assert.deepEqual(await kindsOf(keen), ["search_hit"]);
});

for (const [q, offerText, isTold] of [
    ["someone to do my receipts", "Bookkeeping by the month", true],
    ["plumer", "Plumbing repairs", true],
    ["chiars", "Use of our chairs", true],
    ["photog", "Product photography", true],
    ["car", "Carpet offcuts", false],
    ["Ikea", "An idea for your window", false],
]) {
    test(`a saved “${q}” ${isTold ? "hears of" : "ignores"} “${offerText}”`, async () => {
        const [author, member] = await joinStreet(server, 2);
        await save(member, q);
        await publish(
            author,
            swapPost({
                title: "Any takers",
                description: "Any weekday suits.",
                offerText,
                wantText: "A haircut",
            }),
        );
        assert.deepEqual(await kindsOf(member), isTold ? ["search_hit"] : []);
    });
}

test("a broad search cannot flood a member, also after the vocabulary changes", async () => {
    const [author, member] = await joinStreet(server, 2);
    const { id } = await save(member, "chairs");
    await server.db.SavedSearch.update(
        { standingQuery: null, vocabularyVersion: "older" },
        { where: { id } },
    );
    await server.runJob("reread-outdated");
    for (let count = 0; count <= MAX_SEARCH_NOTICES_A_DAY; count++) await publish(author);

    assert.equal((await kindsOf(member)).length, MAX_SEARCH_NOTICES_A_DAY);
});

test("a search is saved once, needs a word, and a member keeps twenty", async () => {
    const [member] = await joinStreet(server, 1);
    const [first, again] = await Promise.all([save(member, "Kiln"), save(member, " kiln ")]);
    assert.equal(again.id, first.id);
    await assertRefused(tryToSave(member, "?!"), 400, "invalid");

    for (let count = 1; count < MAX_SAVED_SEARCHES; count++) await save(member, `kiln ${count}`);
    await assertRefused(tryToSave(member, "one more"), 403, "not_allowed");
    assert.equal((await member.getAll("/saved-searches")).length, MAX_SAVED_SEARCHES);
});
