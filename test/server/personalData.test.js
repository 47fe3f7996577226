import assert from "node:assert/strict";
import { mock } from "node:test";
import { strFromU8, unzipSync } from "fflate";
import { test } from "mocha";
import { hashOfEmail } from "../../server/actions/hashes.js";
import { PERSONAL_DATA } from "../../server/actions/personalData/tables.js";
import { liveAFullLife } from "../support/fullLife.js";
import { joinStreet } from "../support/members.js";
import { download, upload } from "../support/photos.js";
import { serverForFile } from "../support/serverForFile.js";
import { photoFilesOf, tableNames, tablesHolding } from "../support/traces.js";

const server = await serverForFile();

test("every table has a line in server/actions/personalData/tables.js", async () => {
    const tables = [...(await tableNames(server)), "graphile_worker.jobs"];
    assert.deepEqual(Object.keys(PERSONAL_DATA).sort(), tables.sort());
});

test("a download fills every section, with no one else's words and no secret", async () => {
    const { member, neighbour, mark, theirMark } = await liveAFullLife(server);
    const data = await member.get("/members/me/export");

    assert.deepEqual(
        Object.keys(data).filter((section) => data[section].length === 0),
        [],
    );
    assert.deepEqual([data.profile.email, data.messages.at(-1).body], [member.email, mark]);
    assert.ok(data.profile.rulesAcceptedAt);
    assert.doesNotMatch(
        JSON.stringify(data),
        new RegExp(`${theirMark}|${neighbour.email}|Hash"|publicKey|"dismiss"`),
    );
});

test("the archive holds the data and the member's own photos, and is cut short if the store fails", async () => {
    const [member, neighbour] = await joinStreet(server, 2);
    const [url] = await Promise.all([upload(server, member), upload(server, neighbour)]);
    const headers = { Authorization: `Bearer ${member.token}` };
    const fetchArchive = async () =>
        (await fetch(`${server.url}/members/me/export.zip`, { headers })).arrayBuffer();

    const { "data.json": json, ...files } = unzipSync(new Uint8Array(await fetchArchive()));
    const [photo] = JSON.parse(strFromU8(json)).photos;
    const { bytes } = await download(server, member, url);
    assert.deepEqual(files, { [`photos/${photo.id}.jpg`]: new Uint8Array(bytes) });

    mock.method(server.context.photoStore, "read", () => Promise.reject(new Error("The disk has gone.")));
    await assert.rejects(fetchArchive());
});

test("after a purge, no table and no photo file holds anything of the member but their request", async () => {
    const { member, mark, theirMark, postIds } = await liveAFullLife(server);
    const photoIds = (await server.db.Photo.findAll({ where: { ownerId: member.id } })).map(({ id }) => id);
    const traces = [
        member.id,
        member.email,
        hashOfEmail(server.context, member.email),
        mark,
        ...postIds,
        ...photoIds,
    ];

    const used = await tablesHolding(server, traces);
    const unused = Object.keys(PERSONAL_DATA).filter(
        (table) => PERSONAL_DATA[table].read && !used.includes(table),
    );
    assert.deepEqual(unused, [], "Give the member a row in these, in test/support/fullLife.js");
    assert.match(used.join(), /graphile_worker/);
    assert.notDeepEqual(await photoFilesOf(server, photoIds), []);

    await member.post("/deletion-requests");
    await server.runJob("purge-accounts");

    assert.deepEqual(await tablesHolding(server, traces), ["deletion_requests"]);
    assert.deepEqual(await photoFilesOf(server, photoIds), []);
    assert.deepEqual(await tablesHolding(server, [theirMark]), ["conversations", "messages"]);
});
