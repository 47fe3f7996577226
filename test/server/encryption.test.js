import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import https from "node:https";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "mocha";
import { generate } from "selfsigned";
import { ENCRYPTED_ONLY } from "../../server/http/transport.js";
import { assertRefused, createCaller } from "../support/caller.js";
import { afterTest } from "../support/hooks.js";
import { openSocket } from "../support/socketClient.js";
import { startTestServer } from "../support/testServer.js";

const VIA_TLS_PROXY = { "X-Forwarded-Proto": "https" };

async function startEncrypted(settings) {
    const server = await startTestServer({ settings, transport: ENCRYPTED_ONLY });
    afterTest(server.stop);
    return server;
}

const askForProfile = (server, headers) =>
    createCaller(server).request("GET", "/members/me", undefined, headers);

test("behind a proxy, only what reached it over TLS gets as far as the session check", async () => {
    const server = await startEncrypted({ TRUST_PROXY: "loopback" });

    await assertRefused(askForProfile(server), 403, "not_allowed");
    await assert.rejects(openSocket(server, {}), /403/);
    await assertRefused(askForProfile(server, VIA_TLS_PROXY), 401, "signed_out");
    await assert.rejects(openSocket(server, { headers: VIA_TLS_PROXY }), /401/);
    assert.deepEqual(await createCaller(server).get("/health"), { status: "ok" });
});

test("a proxy that is not the trusted one is not believed", async () => {
    const server = await startEncrypted({ TRUST_PROXY: "127.0.0.9" });

    await assertRefused(askForProfile(server, VIA_TLS_PROXY), 403, "not_allowed");
    await assert.rejects(openSocket(server, { headers: VIA_TLS_PROXY }), /403/);
});

test("with a certificate the server speaks only TLS, and sends HSTS", async () => {
    const folder = await mkdtemp(path.join(tmpdir(), "goodturn-tls-"));
    afterTest(() => rm(folder, { recursive: true }));
    const pems = await generate([{ name: "commonName", value: "localhost" }]);
    const settings = {
        TLS_CERT_FILE: path.join(folder, "cert.pem"),
        TLS_KEY_FILE: path.join(folder, "key.pem"),
    };
    await writeFile(settings.TLS_CERT_FILE, pems.cert);
    await writeFile(settings.TLS_KEY_FILE, pems.private);
    const server = await startEncrypted(settings);

    const url = `${server.url.replace("http", "https")}/members/me`;
    const [reply] = await once(https.get(url, { ca: pems.cert, servername: "localhost" }), "response");
    assert.equal(reply.resume().statusCode, 401);
    assert.match(reply.headers["strict-transport-security"], /max-age=31536000/);
    await assert.rejects(askForProfile(server), /fetch failed/);
});
