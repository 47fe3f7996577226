import assert from "node:assert/strict";
import { DAY, HOUR, MINUTE } from "@goodturn/rules/time";
import { test } from "mocha";
import { createLog } from "../../server/log.js";
import { assertRefused, createCaller } from "../support/caller.js";
import { join, latestCode, newAddress, signIn } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile({ log: createLog({ level: "silent" }) });
const visitor = createCaller(server);

const start = (email) => visitor.request("POST", "/auth/email/start", { email });
const verify = (email, code) => visitor.request("POST", "/auth/email/verify", { email, code });
const anotherCode = (code) => (code === "000000" ? "000001" : "000000");

async function askForCode(email = newAddress()) {
    assert.equal((await start(email)).status, 204);
    return { email, code: latestCode(server, email) };
}

test("an address is the same member whatever its case or padding", async () => {
    const member = await join(server, { email: "Sam@Example.com" });
    const returning = await signIn(server, " sam@example.com ");
    assert.equal((await returning.get("/members/me")).id, member.id);
});

test("a code works once, even when it is tried twice at the same moment", async () => {
    const { email, code } = await askForCode();
    const replies = await Promise.all([verify(email, code), verify(email, code)]);
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400]);
});

test("a code opens only the address that it was sent to", async () => {
    const { code } = await askForCode();
    await assertRefused(verify(newAddress(), code), 400, "wrong_code");
});

test("a code lasts ten minutes", async () => {
    const [prompt, late] = [await askForCode(), await askForCode()];
    server.clock.advance(9 * MINUTE);
    assert.equal((await verify(prompt.email, prompt.code)).status, 200);
    server.clock.advance(MINUTE);
    await assertRefused(verify(late.email, late.code), 400, "wrong_code");
});

for (const [wrongTries, status] of [
    [4, 200],
    [5, 400],
]) {
    test(`the right code gives ${status} after ${wrongTries} wrong tries`, async () => {
        const { email, code } = await askForCode();
        await Promise.all(Array.from({ length: wrongTries }, () => verify(email, anotherCode(code))));
        assert.equal((await verify(email, code)).status, status);
    });
}

test("an address gets five codes an hour and twenty a day", async () => {
    const email = newAddress();
    const waits = [];
    for (let hour = 0; hour < 4; hour++) {
        for (let sent = 0; sent < 5; sent++) await askForCode(email);
        const refused = await start(email);
        await assertRefused(refused, 429, "rate_limited");
        waits.push(Math.round((refused.headers.get("Retry-After") * 1000) / HOUR));
        server.clock.advance(HOUR);
    }
    assert.deepEqual(waits, [1, 1, 1, 21]);
    await assertRefused(start(email), 429, "rate_limited");
    assert.equal(server.mailsTo(email).length, 20);
});

test("a mail outage says to retry, costs no codes, and delivers no stale one later", async () => {
    const email = newAddress();
    await server.stopMail();
    for (let tries = 0; tries < 6; tries++) await assertRefused(start(email), 503, "unavailable");

    server.clock.advance(11 * MINUTE);
    await server.resumeMail();
    await server.runQueuedJobs();
    assert.deepEqual(server.mailsTo(email), []);
    assert.ok((await signIn(server, email)).token);
});

test("neither a code nor a token is stored as it was sent", async () => {
    const { token } = await signIn(server);
    const { email, code } = await askForCode();
    const stored = JSON.stringify([await server.db.Session.findAll(), await server.db.SignInCode.findAll()]);
    for (const secret of [token, email, `"${code}"`]) assert.ok(!stored.includes(secret));
});

test("a missing, unknown or signed-out session gives 401", async () => {
    const member = await join(server);
    await member.post("/auth/sign-out");
    for (const caller of [visitor, createCaller(server, "made-up"), member]) {
        await assertRefused(caller.request("GET", "/members/me"), 401, "signed_out");
    }
});

test("a session lasts while it is used, and lapses after 180 idle days", async () => {
    const [regular, absent] = [await join(server), await join(server)];
    for (let visit = 0; visit < 2; visit++) {
        server.clock.advance(100 * DAY);
        assert.equal((await regular.get("/members/me")).id, regular.id);
    }
    await assertRefused(absent.request("GET", "/members/me"), 401, "signed_out");

    await server.runJob("forget-expired");
    const remaining = await server.db.Session.findAll();
    assert.deepEqual(
        remaining.map(({ accountId }) => accountId),
        [regular.id],
    );
});
