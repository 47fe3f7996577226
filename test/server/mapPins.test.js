import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { publicPoint } from "@goodturn/rules/geohash";
import { MAX_MAP_PINS } from "@goodturn/rules/places";
import { earlier, HOUR } from "@goodturn/rules/time";
import { test } from "mocha";
import { join, joinStreet, newStreet, northOf } from "../support/members.js";
import { block, joinAsModerator } from "../support/moderation.js";
import { foodPost, idsOf, itemPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

test("the map holds exactly the posts of the feed, under each filter", async () => {
    const street = newStreet();
    const [reader, author, blocked, suspended] = await joinStreet(server, 4, street);
    const [inside, outside] = await Promise.all([2.99, 3.01].map((km) => join(server, northOf(street, km))));
    const moderator = await joinAsModerator(server);

    const shown = [await reader.publish(), await inside.publish(itemPost())];
    await Promise.all([outside, blocked, suspended].map((member) => member.publish()));
    await author.patch(`/posts/${(await author.publish()).id}`, { action: "close" });
    await author.publish(foodPost(server.clock.now()));
    await moderator.hide(await author.publish());
    await moderator.suspend(suspended);
    await block(blocked, reader);
    server.clock.advance(3 * HOUR);

    assert.deepEqual(idsOf(await reader.getAll("/map/pins")).sort(), idsOf(shown).sort());
    for (const type of ["swap", "share", "help"]) {
        assert.deepEqual(
            idsOf(await reader.getAll(`/map/pins?type=${type}`)),
            idsOf(await reader.feed(`&type=${type}`)),
        );
    }
});

test("the feed, map, post and card of a home give one stand-in point, and never the true one", async () => {
    const home = { ...newStreet(), atHome: true };
    const [owner, neighbour] = await Promise.all([join(server, home), join(server, northOf(home, 1))]);
    const posts = [await owner.publish(), await owner.publish(itemPost())];

    const replies = [
        ...(await neighbour.feed()),
        ...(await neighbour.getAll("/map/pins")),
        await neighbour.get(`/posts/${posts[0].id}`),
        await neighbour.get(`/members/${owner.id}`),
    ];
    assert.deepEqual(
        replies.map(({ lat, lng }) => ({ lat, lng })),
        Array(6).fill(publicPoint(home)),
    );
    assert.doesNotMatch(
        JSON.stringify(replies),
        new RegExp(`(${home.lat}|${home.lng})\\b`.replaceAll(".", "\\.")),
    );
});

test("past its limit, the map keeps the newest posts and says that there are more", async () => {
    const member = await join(server, newStreet());
    const newest = (await server.db.Post.findByPk((await member.publish()).id)).get();
    const [oldest, ...others] = Array.from({ length: MAX_MAP_PINS }, (_, index) => ({
        ...newest,
        id: randomUUID(),
        createdAt: earlier(newest.createdAt, MAX_MAP_PINS - index),
    }));

    await server.db.Post.bulkCreate(others);
    const full = await member.get("/map/pins");
    assert.deepEqual([full.items.length, full.items[0].id, full.hasMore], [MAX_MAP_PINS, newest.id, false]);

    await server.db.Post.create(oldest);
    assert.deepEqual(await member.get("/map/pins"), { ...full, hasMore: true });
});
