import assert from "node:assert/strict";
import { DAY, HOUR, later } from "@goodturn/rules/time";
import { test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { dealBetween, meetingIn, partOf } from "../support/exchanges.js";
import { joinStreet } from "../support/members.js";
import { inboxOf, kindsOf, tick } from "../support/notices.js";
import { foodPost, idsOf } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const food = (fields) => foodPost(server.clock.now(), fields);
const after = (span) => later(server.clock.now(), span).toISOString();

test("allergens that are not stated differ from none, in the feed and in the mail", async () => {
    const [cafe, neighbour] = await joinStreet(server, 2);
    await neighbour.update({ notifyPrefs: { nearbyFood: true } });
    for (const [allergens, stored, words] of [
        [undefined, null, "Not stated"],
        [[], [], "None of the 14"],
        [["milk", "gluten", "milk"], ["gluten", "milk"], "Gluten, Milk"],
    ]) {
        const post = await cafe.publish(food({ allergens, useBy: after(DAY), pickupNote: "Side door" }));
        await cafe.patch(`/posts/${post.id}`, { quantity: "7 loaves" });
        await tick(server);
        assert.deepEqual((await neighbour.feed())[0].allergens, stored);
        assert.match(
            inboxOf(server, neighbour).at(-1).text,
            RegExp(`Use by: .+\nAllergens: ${words}\nPickup: Side door`),
        );
    }
    await assertRefused(cafe.request("POST", "/posts", food({ allergens: ["kiwi"] })), 400, "invalid");
});

test("past its use-by date food is never live, whatever its best-before", async () => {
    const [cafe, taker] = await joinStreet(server, 2);
    await assertRefused(cafe.request("POST", "/posts", food({ useBy: after(-HOUR) })), 400, "invalid");
    const chat = await dealBetween(cafe, taker, food({ bestBefore: after(2 * DAY), useBy: after(HOUR) }));
    const path = `/posts/${chat.response.postId}`;
    await assertRefused(
        cafe.request("PUT", partOf(chat, "handover"), meetingIn(server, 2 * HOUR)),
        400,
        "invalid",
    );

    server.clock.advance(HOUR);
    await assertRefused(cafe.request("PATCH", path, { action: "reopen" }), 409, "wrong_state");
    await assertRefused(cafe.request("POST", `${path}/remainder`, { quantity: "2" }), 409, "wrong_state");
    await taker.act(chat.response, "withdraw");
    await assertRefused(cafe.request("PATCH", path, { useBy: null }), 409, "wrong_state");
    assert.deepEqual([(await cafe.get(path)).state, await taker.feed()], ["expired", []]);
});

test("what is left is posted once, with its dates and allergens, and those still waiting are told", async () => {
    const [cafe, taker, waiting, gone] = await joinStreet(server, 4);
    const post = await cafe.publish(food({ allergens: ["gluten"], useBy: after(DAY) }));
    const postRest = (key) =>
        cafe.request(
            "POST",
            `/posts/${post.id}/remainder`,
            { quantity: "3 loaves" },
            { "Idempotency-Key": key },
        );
    await waiting.respond(post);
    await gone.act(await gone.respond(post), "withdraw");
    await assertRefused(postRest("early"), 409, "wrong_state");
    await cafe.act(await taker.respond(post), "accept");

    const { body: rest } = await postRest("first");
    assert.equal((await postRest("first")).body.id, rest.id);
    await assertRefused(postRest("second"), 409, "wrong_state");
    assert.deepEqual(
        [rest.quantity, rest.allergens, rest.useBy, rest.bestBefore],
        ["3 loaves", ["gluten"], post.useBy, post.bestBefore],
    );
    assert.deepEqual(idsOf(await waiting.feed()), [rest.id]);
    const told = await Promise.all([taker, waiting, gone].map(kindsOf));
    assert.deepEqual(
        told.map((kinds) => kinds.includes("remainder_posted")),
        [false, true, false],
    );
});
