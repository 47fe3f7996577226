import assert from "node:assert/strict";
import { coverCircle, geohashOf } from "@goodturn/rules/geohash";
import { earlier, HOUR, later, MINUTE } from "@goodturn/rules/time";
import * as fc from "fast-check";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import {
    anyBearing,
    anyCentre,
    anyRadius,
    greatCircleKm,
    snapToCellCorner,
    travel,
} from "../support/geometry.js";
import { join, joinStreet, newStreet, northOf } from "../support/members.js";
import { foodPost, helpPost, idsOf, swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const { now } = server.clock;

test("a post reads the same in the feed as on its own", async () => {
    const [author, neighbour] = await joinStreet(server, 2);
    for (const fields of [swapPost({ title: 'Quotes " and \\ and 🥐' }), foodPost(now()), helpPost(now())]) {
        const { id } = await author.publish(fields);
        const { isDeleted, hiddenReason, remainderId, acceptedCount, pendingCount, ...alone } =
            await neighbour.get(`/posts/${id}`);
        assert.deepEqual(await neighbour.feed(`&type=${fields.type}`), [alone]);
    }
});

test("without withinRadius the feed is everything inside the prefixes, once each", async () => {
    const street = newStreet();
    const member = await join(server, { ...northOf(street, 20), radiusKm: 1 });
    const here = await member.publish(swapPost(street));
    const upTheRoad = await member.publish(swapPost(northOf(street, 0.2)));
    const inside = async (...lengths) =>
        idsOf(await member.getAll(`/posts?geohash=${lengths.map((length) => geohashOf(street, length))}`));

    assert.deepEqual(await inside(9), [here.id]);
    assert.deepEqual(await inside(4, 5, 9), [upTheRoad.id, here.id]);
    assert.deepEqual(await member.feed(), []);
});

test("a bad feed query names its parameter", async () => {
    const member = await join(server);
    const queries = [
        ["geohash", ""],
        ["geohash", "geohash=gcn"],
        ["geohash", `geohash=${Array(33).fill("gcnht")}`],
        ["type", "geohash=gcnht&type=sale"],
        ["limit", "geohash=gcnht&limit=101"],
        ["cursor", "geohash=gcnht&cursor=1_2"],
    ];
    for (const [parameter, query] of queries) {
        const error = await assertRefused(member.request("GET", `/posts?${query}`), 400, "invalid");
        assert.deepEqual(Object.keys(error.fields), [parameter]);
    }
});

const anyPost = fc.record({
    bearing: anyBearing,
    reach: fc.oneof(
        fc.constantFrom(0, 0.999999, 1.000001),
        fc.nat(130).map((percent) => (percent + 0.5) / 100),
    ),
    isOnCellCorner: fc.constantFrom(false, false, true),
    // So few ages that many posts share a timestamp.
    minutesOld: fc.nat(2),
    type: fc.constantFrom("swap", "share", "help"),
    state: fc.constantFrom(...Array(8).fill("open"), "matched", "closed", "hidden", "expired"),
});

function rowFor({ bearing, reach, isOnCellCorner, minutesOld, type, state }, member, time) {
    const spot = travel(member, reach * member.radiusKm, bearing);
    const point = isOnCellCorner ? snapToCellCorner(spot) : spot;
    return swapPost({
        ...point,
        type,
        geohash: geohashOf(point),
        atHome: false,
        authorId: member.id,
        stage: ["matched", "closed"].includes(state) ? state : "open",
        isHidden: state === "hidden",
        createdAt: earlier(time, minutesOld * MINUTE),
        updatedAt: time,
        expiresAt: later(time, state === "expired" ? 0 : HOUR),
    });
}

test("the paged feed equals a brute-force haversine scan", async () => {
    const reader = await join(server);
    const scene = fc.record({
        centre: anyCentre,
        radiusKm: anyRadius,
        posts: fc.array(anyPost, { minLength: 15, maxLength: 30 }),
        limit: fc.integer({ min: 2, max: 9 }),
        type: fc.constantFrom(undefined, undefined, "help"),
    });

    await fc.assert(
        fc.asyncProperty(scene, async ({ centre, radiusKm, posts, limit, type }) => {
            await server.db.Post.destroy({ where: {} });
            const member = await reader.update({ ...centre, radiusKm });
            const time = now();
            const rows = posts.map((post) => rowFor(post, member, time));
            const stored = await server.db.Post.bulkCreate(rows);

            const expected = stored
                .filter((post, index) => posts[index].state === "open" && (!type || post.type === type))
                .filter((post) => greatCircleKm(centre, post) <= radiusKm)
                .sort(
                    (first, second) => second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1),
                );
            const query = `geohash=${coverCircle(centre, radiusKm)}&withinRadius=true&limit=${limit}`;
            const feed = await reader.getAll(`/posts?${query}${type ? `&type=${type}` : ""}`);
            assert.deepEqual(idsOf(feed), idsOf(expected));
        }),
        { seed: 20270107, numRuns: 80 },
    );
});
