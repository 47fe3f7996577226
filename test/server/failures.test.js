import assert from "node:assert/strict";
import { test } from "mocha";
import { createLog } from "../../server/log.js";
import { assertRefused } from "../support/caller.js";
import { afterTest } from "../support/hooks.js";
import { join, latestCode, startChat } from "../support/members.js";
import { swapPost } from "../support/posts.js";
import { serverForFile } from "../support/serverForFile.js";

const lines = [];
const log = createLog({ level: "debug", destination: { write: (line) => lines.push(line) } });
const server = await serverForFile({ log });

test("what cannot be read or found gets the one error shape", async () => {
    const member = await join(server);
    const broken = await fetch(`${server.url}/auth/email/start`, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: '{"email":',
    });
    assert.deepEqual(await broken.json(), {
        error: { code: "invalid", message: "We couldn't read that request.", fields: {} },
    });

    await assertRefused(
        member.request("POST", "/posts", swapPost({ description: "x".repeat(70_000) })),
        413,
        "too_large",
    );
    await assertRefused(member.request("GET", "/posts/%E0%A4%A"), 400, "invalid");
    await assertRefused(member.request("GET", "/posts/1"), 404, "not_found");
    await assertRefused(member.request("GET", "/nowhere"), 404, "not_found");
});

test("a fault of ours is logged, and the reply says nothing of it", async () => {
    const member = await join(server);
    await server.db.sequelize.query("ALTER TABLE posts RENAME TO mislaid");
    afterTest(() => server.db.sequelize.query("ALTER TABLE mislaid RENAME TO posts"));

    assert.deepEqual(await assertRefused(member.request("GET", "/members/me/posts"), 500, "server_error"), {
        code: "server_error",
        message: "Something went wrong on our side. Please try again.",
        fields: {},
    });
    assert.ok(lines.some((line) => line.includes("does not exist")));
});

test("no log line holds an address, code, token, place or message", async () => {
    const { responder, post, response } = await startChat(server);
    await (await responder.connect()).say(response.id, "The key is under the mat");
    await responder.feed();
    const refusedValues = [
        server.db.Account.create({ email: responder.email, createdAt: new Date() }),
        server.db.sequelize.query("SELECT $1::uuid", { bind: ["The key is under the mat"] }),
        Promise.reject(new Error(`550 <${responder.email}> is not known here`)),
    ];
    for (const { reason } of await Promise.allSettled(refusedValues))
        log.error({ err: reason }, "A test fault");

    const secrets = [
        responder.email,
        responder.token,
        latestCode(server, responder.email),
        post.geohash.slice(0, 5),
        "mat",
    ];
    assert.deepEqual(
        secrets.filter((secret) => new RegExp(`\\b${secret}\\b`).test(lines.join())),
        [],
    );
});
