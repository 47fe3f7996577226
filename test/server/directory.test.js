import assert from "node:assert/strict";
import { INVITATIONS_A_DAY } from "@goodturn/rules/search";
import { DAY } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { join, joinStreet, newStreet, northOf } from "../support/members.js";
import { block, joinAsModerator } from "../support/moderation.js";
import { kindsOf, subjectsOf } from "../support/notices.js";
import { idsOf } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const listedFor = async (member, query = "") => idsOf(await member.getAll(`/businesses?${query}`));
const tryToInvite = (author, post, { id }) =>
    author.request("POST", `/posts/${post.id}/invitations`, { memberId: id });
const invite = (author, post, { id }) => author.post(`/posts/${post.id}/invitations`, { memberId: id });

test("the directory lists active, unblocked neighbours within the radius, nearest first", async () => {
    const street = newStreet();
    const at = (km) => join(server, northOf(street, km));
    const [member, far, near, twin, blocker, rogue] = await Promise.all([0, 2.9, 1, 1, 0, 0, 3.1].map(at));
    await block(blocker, member);
    await (await joinAsModerator(server)).suspend(rogue, "Spam");

    assert.deepEqual(await listedFor(member, "limit=1"), [...idsOf([near, twin]).sort(), far.id]);
});

test("businesses are found by category, name, service and trade", async () => {
    const street = newStreet();
    const business = (businessName, category, servicesOffered) =>
        join(server, { ...street, businessName, category, servicesOffered });
    const member = await business("Reader", "other", "");
    const ledgers = await business("Nair & Co", "professional", "Bookkeeping and payroll");
    const pipes = await business("Hartnell Plumbing", "trades", "");
    const cafe = await business("Zoë's Café", "food", "Breakfasts");
    const birds = await business("Talon", "other", "Falconry displays");

    for (const [query, ...expected] of [
        ["category=trades", pipes],
        ["q=books", ledgers],
        ["q=nair bookkeeper", ledgers],
        ["q=hartnell bookkeeper"],
        ["q=books&category=food"],
        ["q=fix a leaking tap", pipes],
        ["q=Someone to mend the dripping tap in my bookkeeping office", pipes],
        ["q=Falconry at our open day", birds],
        ["q=A simple website for my café"],
        ["q=hartnel", pipes],
        ["q=hratnell", pipes],
        ["q=zoe cafe", cafe],
        ["q=zoes", cafe],
        ["q=break", cafe],
    ])
        assert.deepEqual(await listedFor(member, query), idsOf(expected), query);
});

test("premises are listed until they leave, and a home only once it opts in", async () => {
    const street = newStreet();
    const [member, shop] = await joinStreet(server, 2, street);
    const home = await join(server, { ...street, atHome: true });
    async function isListedAfter(business, changes) {
        const { inDirectory } = await business.update(changes);
        for (const query of ["", "q=corner"])
            assert.equal((await listedFor(member, query)).includes(business.id), inDirectory);
        return inDirectory;
    }

    assert.equal(await isListedAfter(home, {}), false);
    assert.equal(await isListedAfter(home, { atHome: false }), true);
    assert.equal(await isListedAfter(home, { atHome: true }), false);
    assert.equal(await isListedAfter(home, { inDirectory: true }), true);
    assert.equal(await isListedAfter(home, { inDirectory: undefined, radiusKm: 5 }), true);

    assert.equal(await isListedAfter(shop, { inDirectory: false }), false);
    assert.equal(await isListedAfter(shop, { inDirectory: true }), true);
    assert.equal(await isListedAfter(shop, { atHome: true }), false);
});

test("a listed home's card and cursor are the same wherever in its cell it lies", async () => {
    const street = newStreet();
    const member = await join(server, street);
    const home = await join(server, { ...northOf(street, 1), atHome: true, inDirectory: true });
    await join(server, northOf(street, 2.5));
    const before = await member.get("/businesses?limit=1");
    const [{ id, lat, lng }] = before.items;
    await home.update({ lat: lat + 0.001, lng: lng - 0.002 });

    assert.equal(id, home.id);
    assert.deepEqual(await member.get("/businesses?limit=1"), before);
});

test("a business's page lists only its open posts", async () => {
    const [owner, member] = await joinStreet(server, 2);
    const [open, closed, hidden] = [await owner.publish(), await owner.publish(), await owner.publish()];
    await owner.patch(`/posts/${closed.id}`, { action: "close" });
    await (await joinAsModerator(server)).hide(hidden, "Spam");

    assert.deepEqual(idsOf(await member.getAll(`/members/${owner.id}/posts`)), [open.id]);
});

test("an invitation is one notice and one mail, and opens no chat", async () => {
    const [author, guest, hermit] = await joinStreet(server, 3);
    await hermit.update({ notifyPrefs: { invitations: false } });
    const post = await author.publish();
    const [first, again] = await Promise.all([invite(author, post, guest), invite(author, post, guest)]);
    await invite(author, post, hermit);
    await server.runQueuedJobs();

    assert.deepEqual(again, first);
    assert.deepEqual(await kindsOf(guest), ["invited"]);
    assert.deepEqual(subjectsOf(server, guest), ["A neighbour invited you: Coffee for bookkeeping"]);
    assert.deepEqual(await guest.getAll("/conversations"), []);
    assert.deepEqual([await kindsOf(hermit), subjectsOf(server, hermit)], [[], []]);
    assert.equal((await author.getAll(`/members/${guest.id}/invitations`))[0].isInvited, true);
});

test("no one is invited needlessly, from afar or to a closed post", async () => {
    const street = newStreet();
    const [author, responder, guest] = await joinStreet(server, 3, street);
    const post = await author.publish();
    await responder.respond(post);

    await assertRefused(tryToInvite(author, post, author), 403, "not_allowed");
    await assertRefused(
        tryToInvite(author, post, await join(server, northOf(street, 10.1))),
        403,
        "not_allowed",
    );
    await assertRefused(tryToInvite(author, post, responder), 409, "wrong_state");
    await author.patch(`/posts/${post.id}`, { action: "close" });
    await assertRefused(tryToInvite(author, post, guest), 409, "wrong_state");
});

test("invitations are limited to ten a day, and two to one business", async () => {
    const [author, favourite, last, ...others] = await joinStreet(server, INVITATIONS_A_DAY.max + 1);
    const posts = [await author.publish(), await author.publish(), await author.publish()];

    await invite(author, posts[0], favourite);
    await invite(author, posts[1], favourite);
    await assertRefused(tryToInvite(author, posts[2], favourite), 429, "rate_limited");
    for (const other of others) await invite(author, posts[0], other);
    await assertRefused(tryToInvite(author, posts[0], last), 429, "rate_limited");

    server.clock.advance(DAY + 1);
    await invite(author, posts[2], favourite);
});
