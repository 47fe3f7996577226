import assert from "node:assert/strict";
import { after, test } from "mocha";
import { startCluster } from "../support/faults/cluster.js";
import { eventually } from "../support/faults/eventually.js";
import { runFaults } from "../support/faults/scenario.js";
import { startChat } from "../support/members.js";

const cluster = await startCluster();
after(() => cluster.stop());

test("nothing acknowledged is lost or doubled by kills, cut connections, or a failing store and relay", async () => {
    const { messages, posts, photos } = await runFaults(cluster, { pairs: 2, kills: 2, cuts: 2 });
    assert.ok(messages > 0 && posts > 0 && photos > 0);
});

test("SIGTERM answers what is in flight, sends sockets elsewhere and exits cleanly", async () => {
    const { db, machines } = cluster;
    const [machine] = machines;
    const { url } = machine;
    const { author, post, response } = await startChat(machine);
    const socket = await author.connect();

    const transaction = await db.sequelize.transaction();
    await db.Post.findByPk(post.id, { lock: true, transaction });
    await db.Conversation.findByPk(response.id, { lock: true, transaction });
    const edited = author.patch(`/posts/${post.id}`, { title: "Tea for bookkeeping" });
    const said = socket.say(response.id, "See you at nine");
    await eventually(async () => {
        const [waiting] = await db.sequelize.query(
            "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
        );
        assert.ok(waiting.length >= 2);
    });

    const exited = machine.end("SIGTERM");
    await eventually(() => assert.rejects(fetch(`${url}/health`)));
    await transaction.commit();

    assert.equal((await edited).title, "Tea for bookkeeping");
    assert.equal((await said).type, "ack");
    assert.equal(await socket.closed, 1012);
    assert.equal(await exited, 0);
});
