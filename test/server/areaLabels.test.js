import assert from "node:assert/strict";
import { publicPoint } from "@goodturn/rules/geohash";
import { test } from "mocha";
import { BRISTOL_CENTRE, loadSmallGazetteer } from "../support/gazetteer.js";
import { join, northOf } from "../support/members.js";
import { swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
await loadSmallGazetteer(server);

test("any point gets a label, which is plain about how far the town is", async () => {
    const member = await join(server);
    const labelAt = async (point) => (await member.update(point)).areaLabel;

    assert.equal(await labelAt(BRISTOL_CENTRE), "Bristol");
    assert.equal(await labelAt({ lat: 51.463, lng: -2.62 }), "Clifton");
    assert.equal(await labelAt(northOf(BRISTOL_CENTRE, -40)), "Near Bristol");
    assert.equal(await labelAt(northOf(BRISTOL_CENTRE, -102)), "100 km from Bristol");
    assert.match(await labelAt({ lat: -90, lng: 180 }), /^\d+ km from /);
});

test("a post is labelled by its own point", async () => {
    const member = await join(server, BRISTOL_CENTRE);
    assert.equal((await member.publish()).areaLabel, "Bristol");
    const post = await member.publish(swapPost({ lat: 51.45, lng: -0.97, atHome: false }));
    assert.equal(post.areaLabel, "Reading");
    assert.equal((await member.patch(`/posts/${post.id}`, { lat: 51.5, lng: -0.1 })).areaLabel, "London");
});

test("a home is labelled by its stand-in point, on earlier posts too", async () => {
    const home = { lat: 51.4599, lng: -2.6135 };
    const member = await join(server, home);
    const earlier = await member.publish();
    assert.equal(earlier.areaLabel, "Clifton");
    const neighbour = await join(server, publicPoint({ ...home, atHome: true }));
    assert.equal((await neighbour.get("/members/me")).areaLabel, "Bristol");

    await member.update({ atHome: true });
    const later = await member.publish();
    for (const path of [`/members/${member.id}`, `/posts/${earlier.id}`, `/posts/${later.id}`]) {
        assert.equal((await neighbour.get(path)).areaLabel, "Bristol", path);
    }
});
