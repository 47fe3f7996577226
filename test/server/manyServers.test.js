import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mock } from "node:test";
import { test } from "mocha";
import { dropDatabase, ensureDatabase } from "../../dev/server/databases.js";
import { assertRefused, createCaller } from "../support/caller.js";
import { runEntry } from "../support/commands.js";
import { eventually } from "../support/faults/eventually.js";
import { afterTest } from "../support/hooks.js";
import { join, startChat } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const [SIGNED_OUT, RECONNECT] = [4401, 1012];

const server = await serverForFile();
const sql = async (text) => (await server.db.sequelize.query(text))[0];

async function openTwin() {
    const twin = await server.startTwin();
    afterTest(twin.stop);
    return twin;
}

test("processes that start together on an empty database take turns to migrate it", async () => {
    const name = `goodturn_test_${randomUUID().replaceAll("-", "")}`;
    const env = { DATABASE_URL: await ensureDatabase(name) };
    afterTest(() => dropDatabase(name));

    const start = () => runEntry("admin/main.js", env, "grant-moderator", "no@example.com");
    for (const { output } of await Promise.all([start(), start()])) assert.match(output, /^No member has/);
});

test("signing out or leaving on one server ends the socket and the token on another", async () => {
    const twin = await openTwin();
    for (const path of ["/auth/sign-out", "/deletion-requests"]) {
        const member = await join(server);
        const socket = await member.connect(twin);
        await socket.settle();
        await member.post(path);
        assert.equal(await socket.closed, SIGNED_OUT);
        await assertRefused(
            createCaller(twin, member.token).request("GET", "/members/me"),
            401,
            "signed_out",
        );
    }
});

test("a server that stops cleanly passes on its events and leaves no sign of a crash", async () => {
    const twin = await server.startTwin();
    const member = await join(server);
    const socket = await member.connect();

    twin.context.events.send([member.id], { type: "member" });
    await twin.stop();
    await socket.next("member");
    assert.equal((await sql("SELECT origin FROM event_senders")).length, 1);
    await socket.settle();
});

test("sockets are sent to catch up when another process died, since it may have held events", async () => {
    const socket = await (await join(server)).connect();
    await sql("INSERT INTO event_senders VALUES ('a process that was killed')");
    assert.equal(await socket.closed, RECONNECT);
});

test("sockets are sent to catch up when another process had more events than it could keep", async () => {
    const socket = await (await join(server)).connect(await openTwin());
    for (let count = 0; count <= 10_000; count += 1) server.context.events.send([], { type: "member" });
    assert.equal(await socket.closed, RECONNECT);
});

test("a connection cut mid-statement is 'unavailable', and the other member is sent to catch up", async () => {
    const { author, responder, response } = await startChat(server);
    const [sender, reader] = [await author.connect(), await responder.connect(await openTwin())];
    const transaction = await server.db.sequelize.transaction();
    afterTest(() => transaction.rollback());
    await server.db.Conversation.findByPk(response.id, { lock: true, transaction });

    const answer = sender.say(response.id, "Did this arrive?");
    await eventually(async () => {
        const cut = await sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND usename = current_user AND wait_event_type = 'Lock'`);
        assert.equal(cut.length, 1);
    });
    assert.equal((await answer).code, "unavailable");
    assert.equal(await reader.closed, RECONNECT);
});

test("a dead worker's job is run again at once, and a live worker's is left alone", async () => {
    const runs = [];
    let finish;
    const finished = new Promise((resolve) => (finish = resolve));
    const jobs = [{ name: "slow", run: (_, { label }) => runs.push(label) && finished }];
    afterTest(() => finish());
    for (const { context } of [await openTwin(), await openTwin()]) context.jobs.start(jobs, context);
    await server.context.jobs.add({ name: "slow", payload: { label: "live" } });
    await eventually(async () => {
        const shifts = await sql(`SELECT pid FROM pg_locks JOIN pg_stat_activity USING (pid)
            WHERE locktype = 'advisory' AND datname = current_database() AND application_name = 'goodturn jobs'`);
        assert.deepEqual([shifts.length, runs], [2, ["live"]]);
    });

    await sql(`SELECT graphile_worker.add_job('slow', '{"label": "abandoned"}');
        UPDATE graphile_worker._private_jobs
        SET locked_at = now() - interval '1 minute', locked_by = coalesce(locked_by, 'a killed worker')`);
    await eventually(() => assert.ok(runs.includes("abandoned")));
    const attempts = await sql(
        "SELECT attempts FROM graphile_worker.jobs WHERE task_identifier = 'slow' AND locked_at IS NOT NULL",
    );
    assert.deepEqual(attempts, [{ attempts: 1 }, { attempts: 1 }]);
});

test("a dead worker's job that has since been queued afresh runs once, and leaves no row", async () => {
    const { context } = await openTwin();
    const run = mock.fn();
    const queue = (label) => context.jobs.add({ name: "keyed", key: "keyed", payload: { label } });
    await queue("abandoned");
    await sql(`UPDATE graphile_worker._private_jobs
        SET locked_at = now() - interval '1 minute', locked_by = 'a killed worker' WHERE key = 'keyed'`);
    await queue("afresh");

    context.jobs.start([{ name: "keyed", run }], context);
    await eventually(async () =>
        assert.deepEqual(
            await sql("SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'keyed'"),
            [],
        ),
    );
    assert.deepEqual(
        run.mock.calls.map((call) => call.arguments[1]),
        [{ label: "afresh" }],
    );
});
