import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { test } from "mocha";
import pg from "pg";
import { createCaller } from "../support/caller.js";
import { afterTest } from "../support/hooks.js";
import { join } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const { host, port, ssl } = new pg.Client(server.databaseUrl);

/** One of PostgreSQL's messages: a letter, a length in four bytes, and a short body. */
const message = (type, body) => Buffer.from(`${type}\0\0\0${String.fromCharCode(body.length + 4)}${body}`);

const READY = message("Z", "I");
const TERMINATED = message("E", "SFATAL\0C57P01\0Mterminating connection due to administrator command\0\0");

/** A relay to PostgreSQL. While `isCutting`, a new connection is ended in the packet that says it is ready. */
async function startRelay() {
    const relay = { isCutting: false };
    const listener = createServer((near) => {
        const far = connect(port, host);
        const isDoomed = relay.isCutting;
        for (const side of [near, far]) side.on("error", () => {});
        near.pipe(far);
        far.on("close", () => near.end());
        far.on("data", (bytes) => {
            if (isDoomed && bytes.includes(READY)) near.end(Buffer.concat([bytes, TERMINATED]));
            else near.write(bytes);
        });
    });
    await once(listener.listen(0, "127.0.0.1"), "listening");
    afterTest(() => listener.close());
    const url = new URL(server.databaseUrl);
    url.host = `127.0.0.1:${listener.address().port}`;
    return Object.assign(relay, { url: url.href });
}

test("a database connection that is cut as it opens is 'unavailable', and the server lives on", async function () {
    // The relay reads PostgreSQL's bytes, which it can do only over plain TCP.
    if (ssl || host.startsWith("/")) this.skip();
    const relay = await startRelay();
    const twin = await server.startTwin({ PORT: 0, DATABASE_URL: relay.url });
    afterTest(twin.stop);
    const member = createCaller(twin, (await join(server)).token);

    // With its open connections all held, the next request needs a new one.
    const { sequelize } = twin.context.db;
    const held = await Promise.all(
        Array.from({ length: sequelize.connectionManager.pool.size }, () => sequelize.transaction()),
    );
    relay.isCutting = true;
    const { status } = await member.request("GET", "/members/me");
    relay.isCutting = false;
    await Promise.all(held.map((transaction) => transaction.rollback()));

    assert.equal(status, 503);
    assert.equal((await member.request("GET", "/members/me")).status, 200);
});
