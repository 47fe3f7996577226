import assert from "node:assert/strict";
import { once } from "node:events";
import { connect } from "node:net";
import { setImmediate as nextTurn } from "node:timers/promises";
import { test } from "mocha";
import { WebSocket } from "ws";
import { join } from "../support/members.js";
import { serverForFile } from "../support/serverForFile.js";

// Far more than the kernel's buffers hold, so a server that kept it all would never hang up.
const MOST_BYTES = 64 * 1024 * 1024;

const server = await serverForFile();

/** Opens a socket that reads nothing, and repeats `provoke`, which returns the bytes that it caused. */
async function assertCutOff({ token }, provoke) {
    const socket = new WebSocket(`${server.url}/ws`, { headers: { Authorization: `Bearer ${token}` } });
    await once(socket, "open");
    socket.pause();
    for (let bytes = 0; socket.readyState === WebSocket.OPEN; bytes += provoke(socket)) {
        assert.ok(bytes < MOST_BYTES, "The server is still keeping what the socket does not read");
        // Only a write tells a paused socket that the other end has gone.
        await new Promise((resolve) => socket.pong(resolve));
        await nextTurn();
    }
    socket.terminate();
}

test("a socket that reads no events is cut off, and the member's other socket is not", async () => {
    const member = await join(server);
    const healthy = await member.connect();
    const padding = "x".repeat(16_000);
    await assertCutOff(member, () => {
        server.context.events.send([member.id], { type: "member", padding });
        return padding.length;
    });
    await healthy.settle();
});

test("a socket that pings and reads no answers is cut off", async () => {
    const payload = Buffer.alloc(125);
    await assertCutOff(await join(server), (socket) => {
        for (let count = 0; count < 500; count += 1) socket.ping(payload);
        return 500 * payload.length;
    });
});

test("a connection that piles up requests without reading the replies is cut off", async () => {
    const connection = connect(new URL(server.url).port, "127.0.0.1");
    let replies = "";
    connection.on("data", (text) => (replies += text)).on("error", () => {});
    connection.write("GET /health HTTP/1.1\r\nHost: goodturn.test\r\n\r\n".repeat(20));
    await new Promise((resolve) => connection.on("close", resolve));
    assert.equal(replies, "");
    assert.equal((await fetch(`${server.url}/health`)).status, 200);
});
