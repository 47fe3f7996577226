import assert from "node:assert/strict";
import { test } from "mocha";
import { doctor } from "../../server/admin/doctor.js";
import { runEntry } from "../support/commands.js";
import { eventually } from "../support/faults/eventually.js";
import { afterTest } from "../support/hooks.js";
import { join } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

const server = await serverForFile();
const settings = { ...server.context.settings, PUBLIC_URL: "https://goodturn.test", TRUST_PROXY: "loopback" };
const sql = (text) => server.db.sequelize.query(text);

test("a sound install passes, with notes on what is still to do", async () => {
    // A throwaway cluster may have traded durability for speed, which the doctor must then say.
    const [switchedOff] = await sql(
        "SELECT name FROM pg_settings WHERE name IN ('fsync', 'synchronous_commit') AND setting = 'off'",
    );
    const { code, output } = await runEntry("admin/main.js", settings, "doctor");
    assert.equal(code, 0, output);
    for (const line of [
        "ok +Settings",
        "ok +Mail",
        "ok +Photo store",
        switchedOff.length > 0 ? "note +Database .* power cut" : "ok +Database",
        "note +Jobs",
        "note +Moderators",
    ]) {
        assert.match(output, new RegExp(`^${line}`, "m"));
    }
});

test("it names every bad setting, and fails", async () => {
    const { code, output } = await runEntry(
        "admin/main.js",
        { ...settings, SECRET_KEY: "", MAIL_FROM: "" },
        "doctor",
    );
    assert.equal(code, 1);
    assert.match(output, /^FAIL +Settings +MAIL_FROM must be .*\n +SECRET_KEY must be/);
});

test("one broken part hides no other", async () => {
    await server.stopMail();
    afterTest(server.resumeMail);
    const broken = {
        ...settings,
        PHOTO_STORE: import.meta.filename,
        DATABASE_URL: server.databaseUrl.replace("goodturn_test_", "goodturn_none_"),
    };
    await assert.rejects(doctor(broken), /FAIL +Mail .*\nFAIL +Photo store .*\nFAIL +Database /);
});

test("it says when members' country has no postcodes, not counting the bundled city districts", async () => {
    await sql(`INSERT INTO towns VALUES (1, 500000, 45.75, 4.85, 'Lyon', '', '', 'FR', '[]');
        INSERT INTO postcodes VALUES (45.76, 4.85, '69003', 'lyon', 'FR', '69003', 'Lyon', '', 'FR')`);
    await join(server, { lat: 45.76, lng: 4.84 });
    assert.match(await doctor(settings), /^note +Postcodes .* France \(FR\)/m);

    await sql("INSERT INTO postcodes VALUES (45.73, 4.91, '69500', 'bron', 'FR', '69500', 'Bron', '', 'FR')");
    assert.match(await doctor(settings), /^ok +Postcodes/m);
});

test("it names a job that keeps failing", async () => {
    server.startJobs();
    await eventually(async () => assert.match(await doctor(settings), /^ok +Jobs/m));
    await sql(`SELECT graphile_worker.add_job('purge-accounts', run_at := now() + interval '1 day');
        SELECT graphile_worker.reschedule_jobs(array_agg(id), attempts := 5) FROM graphile_worker.jobs
        WHERE run_at > now() + interval '1 hour'`);
    await assert.rejects(doctor(settings), /FAIL +Jobs .*purge-accounts/);
});
