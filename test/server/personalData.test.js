import assert from "node:assert/strict";
import { test } from "node:test";
import { PERSONAL_DATA } from "../../server/actions/personalData/tables.js";
import { startChat } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";
import { tableNames, tablesHolding } from "../support/traces.js";

const server = await serverForFile();

test("every table has a line in server/actions/personalData/tables.js", async () => {
    const tables = [...(await tableNames(server)), "graphile_worker.jobs"];
    assert.deepEqual(Object.keys(PERSONAL_DATA).sort(), tables.sort());
});

test("a member can download their data, and a purge leaves only the request", async () => {
    const { author } = await startChat(server);
    assert.equal((await author.get("/members/me/export")).posts.length, 1);
    await author.post("/deletion-requests");
    await server.runJob("purge-accounts");
    assert.deepEqual(await tablesHolding(server, [author.id, author.email]), ["deletion_requests"]);
});
