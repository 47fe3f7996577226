import assert from "node:assert/strict";
import { assertRefused, createCaller } from "../caller.js";
import { join, newAddress, signIn } from "../members.js";
import { download, photoForm, sendForm, upload } from "../photos.js";
import { idsOf } from "../posts.js";
import { eventually } from "./eventually.js";
import { startLoad } from "./load.js";

const expectHealth = ({ machines }, status) =>
    eventually(async () => {
        for (const { url } of machines) assert.equal((await fetch(`${url}/health`)).status, status);
    });

async function killMachine(machine, load) {
    load.phones.forEach((phone) => phone.returnHome());
    await load.progress();
    await machine.end("SIGKILL");
    await load.progress();
    await machine.start();
}

async function closeDatabase(cluster) {
    await cluster.allowConnections(false);
    await eventually(async () => assert.equal((await cluster.cutConnections()).rowCount, 0));
    await expectHealth(cluster, 503);
    await cluster.allowConnections(true);
    await expectHealth(cluster, 200);
}

async function failPhotosAndMail(cluster, load) {
    const [machine] = cluster.machines;
    const member = await join(machine);
    await Promise.all([cluster.breakPhotoStore(), cluster.stopMail()]);
    await assertRefused(sendForm(machine, member, photoForm()), 503, "unavailable");
    const askForCode = createCaller(machine).request("POST", "/auth/email/start", { email: newAddress() });
    await assertRefused(askForCode, 503, "unavailable");
    await load.progress();

    await Promise.all([cluster.mendPhotoStore(), cluster.resumeMail()]);
    await upload(machine, await signIn(machine));
}

async function audit({ db, machines }, phones) {
    const all = (kind, among = phones) => among.flatMap(({ acknowledged }) => acknowledged[kind]);
    assert.deepEqual(
        machines.flatMap(({ crashes }) => crashes),
        [],
    );
    assert.deepEqual(
        phones.flatMap(({ wrongAnswers }) => wrongAnswers),
        [],
    );

    for (const { conversationId, thread } of phones) {
        const pair = phones.filter((phone) => phone.conversationId === conversationId);
        const acks = all("messages", pair).sort((one, other) => one.seq - other.seq);
        const stored = await db.Message.findAll({ where: { conversationId }, order: ["seq"] });
        const numbered = (messages) => messages.map(({ seq, id }) => `${seq} ${id}`);
        assert.deepEqual(numbered(stored), numbered(acks));
        await eventually(() => assert.deepEqual(thread, idsOf(stored)));
    }

    const posts = await db.Post.findAll({ attributes: ["id"] });
    const chatPosts = (await db.Response.findAll()).map(({ postId }) => postId);
    assert.deepEqual(idsOf(posts).sort(), [...all("posts"), ...chatPosts].sort());

    for (const phone of phones) {
        for (const url of phone.acknowledged.photos) {
            assert.equal((await download(machines[1], phone, url)).status, 200);
        }
    }

    // Each swap queues a job, so some were running at each fault.
    const [[{ last }]] = await db.sequelize.query("SELECT max(id) AS last FROM graphile_worker.jobs");
    await eventually(async () => {
        const leftOver =
            "SELECT task_identifier, locked_by, last_error FROM graphile_worker.jobs WHERE id <= $1";
        assert.deepEqual((await db.sequelize.query(leftOver, { bind: [last] }))[0], []);
    });

    return { messages: all("messages").length, posts: all("posts").length, photos: all("photos").length };
}

/** Breaks an empty cluster under load in every way, checks that it stayed whole, and counts what it took in. */
export async function runFaults(cluster, { pairs, kills, cuts }, report = () => {}) {
    const load = await startLoad(cluster, pairs);
    const times = (count, what, fault) =>
        Array.from({ length: count }, (_, turn) => [`${what}, ${turn + 1} of ${count}`, () => fault(turn)]);
    const faults = [
        ...times(cuts, "Cutting every database connection", cluster.cutConnections),
        ["Refusing database connections", () => closeDatabase(cluster)],
        ["Failing the photo store and SMTP", () => failPhotosAndMail(cluster, load)],
        ...times(kills, "Killing a server", (turn) => killMachine(cluster.machines[turn % 2], load)),
    ];

    try {
        for (const [description, fault] of faults) {
            await load.progress();
            report(description);
            await fault();
        }
        await load.finish();
        return await audit(cluster, load.phones);
    } finally {
        load.finish().catch(() => {});
        load.phones.forEach((phone) => phone.switchOff());
    }
}
