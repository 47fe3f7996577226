import assert from "node:assert/strict";
import { geohashOf, publicPoint } from "@goodturn/rules/geohash";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { join, newStreet, northOf, profileOf, signIn } from "../support/members.js";
import { swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const pointOf = ({ lat, lng }) => ({ lat, lng });
const standInFor = (point) => publicPoint({ ...point, atHome: true });

test("a session has no member until the first save, which defaults to 3 km", async () => {
    const caller = await signIn(server);
    await assertRefused(caller.request("GET", "/members/me"), 404, "not_found");
    await assertRefused(caller.request("POST", "/posts", swapPost()), 403, "profile_required");

    const [saved] = await Promise.all([1, 2].map(() => caller.put("/members/me", profileOf())));
    assert.deepEqual(pointOf(saved), pointOf(profileOf()));
    assert.deepEqual([saved.radiusKm, saved.role, saved.status], [3, "member", "active"]);
    assert.deepEqual(await caller.get("/members/me"), saved);
});

test("optional fields that are left out keep their values", async () => {
    const member = await join(server, {
        radiusKm: 10,
        timeZone: "Europe/London",
        notifyPrefs: { messages: false },
    });
    const saved = await member.put("/members/me", profileOf({ notifyPrefs: { nearbyHelp: false } }));

    assert.deepEqual([saved.radiusKm, saved.timeZone], [10, "Europe/London"]);
    const { responses, messages, nearbyHelp } = saved.notifyPrefs;
    assert.deepEqual([responses, messages, nearbyHelp], [true, false, false]);
});

test("a change touches only what it names, and a place comes whole", async () => {
    const member = await join(server, { ...newStreet(), atHome: true, inDirectory: true });
    const before = await member.get("/members/me");
    assert.deepEqual(await member.patch("/members/me", { radiusKm: 1 }), { ...before, radiusKm: 1 });

    const { fields } = await assertRefused(
        member.request("PATCH", "/members/me", newStreet()),
        400,
        "invalid",
    );
    assert.deepEqual(Object.keys(fields), ["atHome"]);
});

test("a member cannot set their own role", async () => {
    const member = await join(server, { role: "moderator" });
    assert.equal((await member.get("/members/me")).role, "member");
});

test("a bad profile names each field and changes nothing", async () => {
    const member = await join(server);
    const before = await member.get("/members/me");
    const bad = {
        displayName: " S ",
        category: "wizardry",
        lat: 91,
        atHome: null,
        radiusKm: 2,
        timeZone: "Mars",
    };

    const error = await assertRefused(member.request("PUT", "/members/me", profileOf(bad)), 400, "invalid");
    assert.deepEqual(Object.keys(error.fields).sort(), Object.keys(bad).sort());
    assert.deepEqual(await member.get("/members/me"), before);
});

test("a business card holds nothing private", async () => {
    const [member, neighbour] = [await join(server), await join(server)];
    const card = await neighbour.get(`/members/${member.id}`);

    assert.equal(card.businessName, "Corner Café");
    const privateFields = [
        "email",
        "authId",
        "trueLat",
        "radiusKm",
        "notifyPrefs",
        "blockedIds",
        "timeZone",
        "role",
    ];
    assert.deepEqual(
        privateFields.filter((field) => field in card),
        [],
    );
});

test("a home's posts store only the stand-in point, even if the author says it is no home", async () => {
    const home = newStreet();
    const member = await join(server, { ...home, atHome: true });

    for (const fields of [{}, { ...home, atHome: false }]) {
        const { id } = await member.publish(swapPost(fields));
        const stored = await server.db.Post.findByPk(id);
        assert.deepEqual(pointOf(stored), standInFor(home));
        assert.equal(stored.geohash, geohashOf(standInFor(home)));
    }
    assert.deepEqual(pointOf(await member.get("/members/me")), home);
});

test("a post placed elsewhere is exact only when it is said to be no home", async () => {
    const home = newStreet();
    const elsewhere = northOf(home, 2);
    const member = await join(server, { ...home, atHome: true });

    const atMarket = await member.publish(swapPost({ ...elsewhere, atHome: false }));
    assert.deepEqual(pointOf(atMarket), elsewhere);
    assert.deepEqual(
        pointOf(await member.patch(`/posts/${atMarket.id}`, { title: "A new title" })),
        elsewhere,
    );
    assert.deepEqual(pointOf(await member.publish(swapPost(elsewhere))), standInFor(elsewhere));

    const further = northOf(home, 3);
    assert.deepEqual(pointOf(await member.patch(`/posts/${atMarket.id}`, further)), standInFor(further));
});

test("moving leaves earlier posts where they were, and switching to a home blurs them", async () => {
    const shop = newStreet();
    const member = await join(server, shop);
    const { id } = await member.publish();

    await member.update(northOf(shop, 2));
    assert.deepEqual(pointOf(await member.get(`/posts/${id}`)), shop);

    await member.update({ atHome: true });
    await member.update({ atHome: false });
    assert.deepEqual(pointOf(await member.get(`/posts/${id}`)), standInFor(shop));
});
