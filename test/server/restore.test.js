import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { after, test } from "mocha";
import { assertRefused } from "../support/caller.js";
import { runEntry } from "../support/commands.js";
import { liveAFullLife } from "../support/fullLife.js";
import { join, signIn, startChat } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const LONG_GONE = "3f0c1f0e-5b7a-4c55-9d0e-0a4c8f6b2d11";

const server = await serverForFile();
const settings = { ...server.context.settings, PUBLIC_URL: "https://goodturn.test", TRUST_PROXY: "loopback" };
const folder = await mkdtemp(`${tmpdir()}/goodturn-restore-`);
after(() => rm(folder, { recursive: true }));

async function finishRestore(...lines) {
    await writeFile(`${folder}/deletions.csv`, `${lines.join("\n")}\n`);
    return runEntry("admin/main.js", settings, "finish-restore", `${folder}/deletions.csv`);
}

test("a damaged ledger changes nothing", async () => {
    const member = await join(server);
    const { code, output } = await finishRestore(`${member.id},2027-01-02T03:04:05Z`, "half a li");
    assert.equal(code, 1);
    assert.match(output, /^Nothing changed: line 2 /);
    assert.equal((await member.get("/members/me")).status, "active");
});

test("after a restore, those who had left are erased again and everyone else signs in afresh", async () => {
    const { author: leaver, responder: stayer } = await startChat(server);
    const { output } = await finishRestore(
        `${LONG_GONE},2026-01-01T00:00:00Z`,
        `${leaver.id},2027-01-02T03:04:05Z`,
    );
    assert.match(output, /Accounts erased: 1\./);

    assert.equal(await server.db.Account.findByPk(leaver.id), null);
    const { state, requestedAt } = await server.db.DeletionRequest.findOne({
        where: { memberId: leaver.id },
    });
    assert.deepEqual([state, requestedAt], ["done", new Date("2027-01-02T03:04:05Z")]);
    await assertRefused(stayer.request("GET", "/members/me"), 401, "signed_out");
    assert.equal((await (await signIn(server, stayer.email)).get("/members/me")).id, stayer.id);
});

// pg_restore creates keys by name, and PostgreSQL runs their actions in the order of creation.
for (const direction of ["ASC", "DESC"]) {
    test(`the purge works with the foreign keys created by name, ${direction}`, async () => {
        const { sequelize, Account } = server.db;
        const [keys] = await sequelize.query(`
            SELECT format('ALTER TABLE %s DROP CONSTRAINT %I, ADD CONSTRAINT %I %s',
                conrelid::regclass, conname, conname, pg_get_constraintdef(oid)) AS remake
            FROM pg_constraint WHERE contype = 'f' ORDER BY conname ${direction}`);
        for (const { remake } of keys) await sequelize.query(remake);

        const { member } = await liveAFullLife(server);
        await member.post("/deletion-requests");
        await server.runJob("purge-accounts");
        assert.equal(await Account.findByPk(member.id), null);
    });
}
