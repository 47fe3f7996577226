import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { WebSocket } from "ws";

const PATIENCE_MILLISECONDS = 30_000;

/** A plain WebSocket client that keeps each frame until a test takes it. */
export async function openSocket(server, { protocols, ...options }) {
    const socket = new WebSocket(`${server.url.replace("http", "ws")}/ws`, protocols, options);
    const frames = [];
    socket.setMaxListeners(0);
    socket.on("message", (data) => frames.push(JSON.parse(data)));
    const closed = new Promise((resolve) => socket.on("close", resolve));
    await once(socket, "open");

    /** Takes the first frame of a type, or that passes a test, waiting for it if need be. */
    async function next(wanted) {
        const index = frames.findIndex(typeof wanted === "string" ? ({ type }) => type === wanted : wanted);
        if (index >= 0) return frames.splice(index, 1)[0];
        await once(socket, "message", { signal: AbortSignal.timeout(PATIENCE_MILLISECONDS) });
        return next(wanted);
    }

    const send = (frame) => socket.send(typeof frame === "string" ? frame : JSON.stringify(frame));

    return {
        frames,
        next,
        send,
        /** Resolves with the close code. */
        closed,
        close: () => socket.close(),
        /** Sends a message, and returns its ack or error. */
        say(conversationId, body, { id = randomUUID(), kind = "text" } = {}) {
            send({ type: "message", id, conversationId, kind, body });
            return next((frame) => frame.id === id && ["ack", "error"].includes(frame.type));
        },
        /** Resolves once every frame sent before now has arrived. */
        settle() {
            send({ type: "ping" });
            return next("pong");
        },
    };
}
