import assert from "node:assert/strict";
import { coverCircle, geohashOf } from "@goodturn/rules/geohash";
import { earlier, HOUR, SECOND } from "@goodturn/rules/time";
import { test } from "mocha";
import { POST_READING, readingOf } from "../../server/actions/readings.js";
import { MAX_INDEX_HITS } from "../../server/db/queries/search.js";
import { join, joinStreet, newStreet, northOf } from "../support/members.js";
import { block, joinAsModerator } from "../support/moderation.js";
import { foodPost, helpPost, idsOf, itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const search = (member, q, more = "") => member.feed(`&q=${encodeURIComponent(q)}${more}`);
const titlesFor = async (...asked) => (await search(...asked)).map(({ title }) => title).sort();
const share = (title, description = "Collect from the back door.") => itemPost({ title, description });

const [CHAIRS, MACHINE, NOVELS, LEDGERS, TAP, FRENCH, SPANISH] = [
    "Café chairs",
    "Gaggia grinder",
    "A crate of books",
    "Tidy ledgers",
    "Fix a leaking tap",
    "Bonjour to all",
    "Hola to all",
];

const street = newStreet();
const [author, reader] = await joinStreet(server, 2, street);
const swap = (title, offerText) =>
    swapPost({ title, offerText, wantText: "A haircut", description: "Any weekday suits." });
for (const post of [
    share(CHAIRS, "Solid beech, and stackable. From our smørrebrød bar."),
    share(MACHINE, "Кофемолка, in working order."),
    share(NOVELS),
    swap(LEDGERS, "Bookkeeping and VAT returns"),
    swap(FRENCH, "French tuition"),
    swap(SPANISH, "Spanish tuition"),
    helpPost(server.clock.now(), { title: TAP }),
])
    await author.publish(post);

for (const [q, expected] of [
    ["cafe", [CHAIRS]],
    ["CAFÉ CHAIR", [CHAIRS]],
    ["chairs for the cafe", [CHAIRS]],
    ["cafe ch", [CHAIRS]],
    ["chairs for", [CHAIRS]],
    ["ch cafe", []],
    ["beech", [CHAIRS]],
    ["smorrebrod", [CHAIRS]],
    ["КОФЕМ", [MACHINE]],
    ["leaks", [TAP]],
    ["books", [NOVELS, LEDGERS]],
    ["someone to do my books", [LEDGERS]],
    ["bookkeeper", [LEDGERS]],
    ["plumber", [TAP]],
    ["french lessons", [FRENCH]],
    ["chiars", [CHAIRS]],
    ["cafe chars", [CHAIRS]],
    ["stackible", [CHAIRS]],
    ["gagia", [MACHINE]],
    ["plumer", [TAP]],
    ["bookeep", [LEDGERS]],
    ["cake", []],
    ["cafe grinder", []],
    ["chairs' & !(:*) \\ %_", [CHAIRS]],
    ["?!", []],
]) {
    test(`“${q}” finds ${expected.join(" and ") || "nothing"}`, async () => {
        assert.deepEqual(await titlesFor(reader, q), expected);
    });
}

test("a search keeps to its type, and a blank one is the whole feed", async () => {
    assert.deepEqual(await titlesFor(reader, "books", "&type=swap"), [LEDGERS]);
    assert.deepEqual(await search(reader, "  "), await reader.feed());
});

test("near spellings are offered only when nothing visible fits exactly", async () => {
    const place = newStreet();
    const [exact, near, member] = await joinStreet(server, 3, place);
    await exact.publish(share("Plumer brand hats"));
    await near.publish(swap("Taps mended", "A plumber for a day"));
    async function ask() {
        const page = await member.get(`/posts?geohash=${coverCircle(place, 1)}&q=plumer`);
        return [page.isApproximate, ...page.items.map(({ title }) => title)];
    }

    assert.deepEqual(await ask(), [false, "Plumer brand hats"]);
    await block(exact, member);
    assert.deepEqual(await ask(), [true, "Taps mended"]);
    await block(member, near);
    assert.deepEqual(await ask(), [false]);
});

test("search leaves out whatever the feed does, and follows an edit", async () => {
    const place = newStreet();
    const [owner, rogue, member] = await joinStreet(server, 3, place);
    const moderator = await joinAsModerator(server);
    const publish = (by) => by.publish(share("Sourdough starter"));
    const [kept, closed, hidden, deleted, edited] = await Promise.all(Array(5).fill(owner).map(publish));
    await publish(rogue);
    await publish(await join(server, northOf(place, 3.1)));
    await owner.publish(foodPost(server.clock.now()));

    await owner.patch(`/posts/${closed.id}`, { action: "close" });
    await owner.patch(`/posts/${edited.id}`, { title: "Kefir grains" });
    await owner.delete(`/posts/${deleted.id}`);
    await moderator.hide(hidden, "Spam");
    await moderator.suspend(rogue, "Spam");
    server.clock.advance(3 * HOUR);

    for (const q of ["sourdough", "sourdogh"]) assert.deepEqual(idsOf(await search(member, q)), [kept.id]);
    assert.deepEqual(idsOf(await search(member, "kefir")), [edited.id]);
    assert.equal((await server.db.Post.unscoped().findByPk(deleted.id)).searchTerms, "");
});

test("a description that is one very long word can be published and found", async () => {
    const [member] = await joinStreet(server, 1);
    const post = await member.publish(share("Long word", "椅".repeat(1000)));
    assert.deepEqual(idsOf(await search(member, "椅".repeat(100))), [post.id]);
});

test("in a crowded street, pages hold every hit once, newest first", async () => {
    const place = newStreet();
    const member = await join(server, { ...place, radiusKm: 10 });
    const { id, ...model } = (await server.db.Post.findByPk((await member.publish(share("First"))).id)).get();
    const goodsAt = (at) => [at % 2 === 0 && "jars", at % 37 === 0 && "kiln", at > 350 && "pallets"];
    await server.db.Post.bulkCreate(
        Array.from({ length: 400 }, (_, at) => {
            const point = northOf(place, at % 7 === 0 ? 6 : 0);
            const post = { ...model, ...point, title: ["Spare", ...goodsAt(at).filter(Boolean)].join(" ") };
            const createdAt = earlier(model.createdAt, Math.floor(at / 3) * SECOND);
            return { ...post, ...readingOf(POST_READING, post), geohash: geohashOf(point), createdAt };
        }),
    );

    const feed = await member.feed();
    for (const word of ["spare", "jars", "kiln", "pallets"]) {
        const hits = feed.filter(({ title }) => title.toLowerCase().includes(word));
        assert.deepEqual(idsOf(await search(member, word)), idsOf(hits));
    }
    assert.deepEqual(await search(member, "palets"), await search(member, "pallets"));
});

test("an old swap is found by its trade behind many newer posts", async () => {
    const member = await join(server, { ...newStreet(), radiusKm: 10 });
    const old = await member.publish(swap(LEDGERS, "Bookkeeping"));
    server.clock.advance(SECOND);
    const { id, ...newer } = (await server.db.Post.findByPk((await member.publish(share("Newer"))).id)).get();
    await server.db.Post.bulkCreate(Array(150).fill(newer));

    assert.deepEqual(idsOf(await search(member, "do my receipts")), [old.id]);
});

test("a word that is common only in older posts still gives the newest of them first", async () => {
    const member = await join(server, { ...newStreet(), radiusKm: 10 });
    async function publishMany(title, count) {
        const { id, ...post } = (
            await server.db.Post.findByPk((await member.publish(share(title))).id)
        ).get();
        await server.db.Post.bulkCreate(Array(count).fill({ ...post, ...readingOf(POST_READING, post) }));
        server.clock.advance(SECOND);
    }
    await publishMany("Tinsel", MAX_INDEX_HITS + 50);
    const tinsel = await member.feed("&limit=100");
    await publishMany("Newer", 150);

    assert.deepEqual(idsOf(await member.feed("&limit=100&q=tinsel")), idsOf(tinsel));
});

test("posts and businesses are read again when the vocabulary changes", async () => {
    const outdated = { searchTerms: "", vocabularyVersion: "older" };
    await server.db.Post.update(outdated, { where: { authorId: author.id } });
    await server.db.Member.update(outdated, { where: { id: author.id } });
    await server.runJob("reread-outdated");

    assert.deepEqual(await titlesFor(reader, "cafe"), [CHAIRS]);
    assert.deepEqual(idsOf(await reader.getAll("/businesses?q=coffee")), [author.id]);
});
