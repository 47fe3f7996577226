import assert from "node:assert/strict";
import { MAX_NEARBY_NOTICES_A_DAY } from "@goodturn/rules/notices";
import { DAY, HOUR } from "@goodturn/rules/time";
import { test } from "mocha";
import { join, joinStreet, newStreet, northOf } from "../support/members.js";
import { block } from "../support/moderation.js";
import { inboxOf, kindsOf, subjectsOf, tick, urgentPost } from "../support/notices.js";
import { foodPost, helpPost, itemPost, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

async function publish(author, ...posts) {
    const published = await Promise.all(posts.map((post) => author.publish(post)));
    await server.runQueuedJobs();
    return published[0];
}

test("urgent help is mailed to those who have it within their own radius", async () => {
    const street = newStreet();
    const at = (km, fields) => join(server, { ...northOf(street, km), ...fields });
    const author = await at(0, { radiusKm: 1, businessName: "Fade Barbers" });
    const [near, farSighted, nearSighted, uninterested, blocker] = await Promise.all([
        at(2),
        at(9.9, { radiusKm: 10 }),
        at(1.01, { radiusKm: 1 }),
        at(0, { notifyPrefs: { nearbyHelp: false } }),
        at(0),
    ]);
    await block(blocker, author);
    const post = await publish(author, urgentPost(server));

    for (const member of [near, farSighted]) {
        assert.deepEqual(subjectsOf(server, member), ["Urgent help nearby: Burst pipe in the shop"]);
        assert.deepEqual(await kindsOf(member), ["urgent_help"]);
    }
    for (const member of [author, nearSighted, uninterested, blocker]) {
        assert.deepEqual([inboxOf(server, member), await kindsOf(member)], [[], []]);
    }
    const [{ text }] = inboxOf(server, near);
    assert.match(text, /^Fade Barbers needs urgent help\n.*Where: .*2\.0 km away/s);
    assert.ok(text.includes(`http://localhost/open/post/${post.id}`));
});

test("ordinary help is only listed, and is mailed once if it turns urgent", async () => {
    const street = newStreet();
    const [author, neighbour] = await Promise.all([
        join(server, { ...street, atHome: true }),
        join(server, street),
    ]);
    const post = await publish(author, helpPost(server.clock.now()));
    assert.deepEqual([await kindsOf(neighbour), inboxOf(server, neighbour)], [["nearby_help"], []]);

    for (const urgency of ["urgent", "low", "urgent"]) {
        await author.patch(`/posts/${post.id}`, { urgency });
        await server.runQueuedJobs();
    }
    assert.equal(inboxOf(server, neighbour).length, 1);
    assert.match(inboxOf(server, neighbour)[0].text, /about 0\.\d km away/);
});

test("a member's third urgent post in a day counts as ordinary help", async () => {
    const [author, neighbour] = await joinStreet(server, 2);
    await publish(author, ...Array(3).fill(urgentPost(server)));
    assert.equal(inboxOf(server, neighbour).length, 2);
    assert.deepEqual((await kindsOf(neighbour)).sort(), ["nearby_help", "urgent_help", "urgent_help"]);

    server.clock.advance(DAY);
    await publish(author, urgentPost(server));
    assert.equal(inboxOf(server, neighbour).length, 3);
});

test("a busy street cannot fill Updates with ordinary help, or crowd out an urgent post", async () => {
    const [first, second, neighbour] = await joinStreet(server, 3);
    await publish(first, ...Array(MAX_NEARBY_NOTICES_A_DAY).fill(helpPost(server.clock.now())));
    await publish(second, helpPost(server.clock.now()), urgentPost(server));
    assert.deepEqual(await kindsOf(neighbour), [
        "urgent_help",
        ...Array(MAX_NEARBY_NOTICES_A_DAY).fill("nearby_help"),
    ]);
});

test("surplus food goes only to those who opted in, and in Los Angeles 17:00 reads 17:00", async () => {
    server.clock.moveTo("2031-07-01T14:00:00-07:00");
    const [baker, keen, other] = await joinStreet(server, 3);
    await keen.update({ timeZone: "America/Los_Angeles", notifyPrefs: { nearbyFood: true } });
    await publish(
        baker,
        foodPost(server.clock.now(), { bestBefore: "2031-07-01T17:00:00-07:00" }),
        itemPost(),
    );

    assert.deepEqual(subjectsOf(server, keen), ["Surplus food nearby: Today's sourdough"]);
    const [{ text, html }] = inboxOf(server, keen);
    for (const part of [text, html]) assert.match(part, /Tuesday,? 1 July, 17:00/);
    assert.deepEqual([inboxOf(server, other), await kindsOf(other)], [[], []]);

    await publish(baker, ...Array(3).fill(foodPost(server.clock.now())));
    assert.equal(inboxOf(server, keen).length, 3);
});

test("the digest comes once, on the reader's Monday morning, and never empty", async () => {
    server.clock.moveTo("2031-08-01T12:00:00+09:00");
    const street = newStreet();
    const [reader, neighbour, blocked] = await joinStreet(server, 3, street);
    const distant = await join(server, northOf(street, 3.1));
    await reader.update({ timeZone: "Asia/Tokyo", notifyPrefs: { digest: true } });
    await block(reader, blocked);
    await publish(neighbour, swapPost(), itemPost());
    for (const member of [reader, blocked, distant]) await member.publish(swapPost({ title: "Left out" }));

    async function subjectsAt(instant) {
        server.clock.moveTo(instant);
        await tick(server);
        return subjectsOf(server, reader);
    }
    const monday = Date.parse("2031-08-04T08:01:00+09:00");
    assert.deepEqual(await subjectsAt(monday - HOUR), []);
    for (const delay of [0, HOUR, 12 * HOUR, DAY, 7 * DAY]) {
        assert.deepEqual(await subjectsAt(monday + delay), ["2 new posts near you this week"]);
    }
    const [{ text }] = inboxOf(server, reader);
    assert.match(
        text,
        /Six café chairs\nShare · Corner Café · 0\.0 km away\nhttp:\/\/localhost\/open\/post\//,
    );
    assert.doesNotMatch(text, /Left out/);
    assert.deepEqual([inboxOf(server, neighbour), await kindsOf(reader)], [[], []]);

    server.clock.advance(DAY);
    await neighbour.publish();
    assert.equal((await subjectsAt(monday + 14 * DAY)).at(-1), "1 new post near you this week");
});
