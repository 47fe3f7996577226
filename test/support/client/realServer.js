import { fork } from "node:child_process";
import { randomUUID } from "node:crypto";
import { on, once } from "node:events";
import { WebSocket } from "ws";
import { createRestApi } from "../../../services/restApi";
import { createSocketChat } from "../../../services/socketChat";

export const openNodeSocket = (url, token) =>
    new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });

async function sendPhoto(url, { uri, headers, signal }) {
    const body = new FormData();
    body.append("photo", await (await fetch(uri)).blob(), "photo.jpg");
    const reply = await fetch(url, { method: "POST", headers, signal, body });
    return { status: reply.status, body: await reply.text() };
}

/** The real server on a fresh database. It gets a process of its own, as Jest cannot load native ES modules. */
export async function startRealServer() {
    const child = fork(require.resolve("./serverProcess"));
    const exited = once(child, "exit");
    const [{ url }] = await Promise.race([once(child, "message"), exited]);
    if (!url) throw new Error("The server did not start.");

    const remote = (method) => async (argument) => {
        const id = randomUUID();
        child.send({ id, method, argument });
        for await (const [reply] of on(child, "message")) if (reply.id === id) return reply.result;
    };

    return {
        url,
        codeFor: remote("codeFor"),
        advanceClock: remote("advanceClock"),
        restart: remote("restart"),
        createClients: (openSocket = openNodeSocket) => ({
            api: createRestApi({ serverUrl: url, sendPhoto }),
            chat: createSocketChat({ serverUrl: url, openSocket }),
        }),
        stop() {
            child.disconnect();
            return exited;
        },
    };
}
