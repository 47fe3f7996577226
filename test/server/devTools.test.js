import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { promisify } from "node:util";
import { test } from "mocha";
import pg from "pg";
import { findLanAddress } from "../../dev/server/banner.js";
import { dropDatabase, ensureDatabase, POSTGRES_URL } from "../../dev/server/databases.js";
import { tryPort } from "../../dev/server/ports.js";
import { seedOnce } from "../../dev/server/sample/seedOnce.js";
import { join } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();

const postgresWith = (changes) => ({ DATABASE_URL: Object.assign(new URL(POSTGRES_URL), changes).href });

const FALSE_STARTS = [
    [
        "PostgreSQL is down",
        postgresWith({ hostname: "127.0.0.1", port: await tryPort(0) }),
        /can't be reached.*DATABASE_URL/,
    ],
    [
        "the login is refused",
        postgresWith({ username: "no_such_user", password: "hunter2" }),
        /refused the login/,
    ],
    ["the database is absent", postgresWith({ pathname: "no_such_database" }), /has no database/],
    ["the address is no address", { DATABASE_URL: "localhost:5432" }, /not a PostgreSQL address/],
    ["a port is taken", { API_PORT: new URL(server.url).port }, /is in use.*API_PORT/],
];

for (const [trouble, settings, advice] of FALSE_STARTS) {
    test(`the dev server says in one line what to set when ${trouble}`, async () => {
        const env = { ...process.env, APP_PORT: "0", API_PORT: "0", INBOX_PORT: "0", ...settings };
        const start = promisify(execFile)(process.execPath, ["--no-warnings", "dev/server/main.js"], { env });
        const { code, stderr } = await start.catch((failure) => failure);

        assert.equal(code, 1);
        assert.match(stderr, advice);
        assert.doesNotMatch(stderr.trim(), /\n|hunter2/);
    });
}

test("a seeding that was cut short starts again, and a finished one is left alone until a reset", async () => {
    const { context, db } = server;
    const loseConnection = () => Promise.reject(new Error("Connection lost"));
    db.Response.addHook("beforeBulkCreate", "cut", loseConnection);
    await assert.rejects(seedOnce(context), /Connection lost/);
    db.Response.removeHook("beforeBulkCreate", "cut");

    await seedOnce(context);
    assert.ok((await db.Response.count()) > 0);
    const sampleSize = await db.Member.count();
    await join(server);
    await seedOnce(context);
    assert.equal(await db.Member.count(), sampleSize + 1);

    await seedOnce(context, { reset: true });
    assert.equal(await db.Member.count(), sampleSize);
});

test("a database is dropped though a connection to it was left open", async () => {
    const name = `goodturn_test_${randomUUID()}`;
    const url = await ensureDatabase(name);
    await new pg.Client(url).on("error", () => {}).connect();

    await dropDatabase(name);
    await assert.rejects(new pg.Client(url).connect(), { code: "3D000" });
});

test("the address for phones is on a real network, or there is none", () => {
    const at = (address, internal = false) => [{ family: "IPv4", address, internal }];
    const unplugged = { lo: at("127.0.0.1", true), docker0: at("172.17.0.1"), en5: at("169.254.3.4") };

    assert.equal(findLanAddress(unplugged), undefined);
    assert.equal(findLanAddress({ ...unplugged, wlan0: at("192.168.1.20") }), "192.168.1.20");
});
