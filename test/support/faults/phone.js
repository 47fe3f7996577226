import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { WebSocket } from "ws";
import { createCaller } from "../caller.js";
import { photoForm, sendForm } from "../photos.js";
import { swapPost } from "../posts.js";
import { eventually } from "./eventually.js";

const REDIAL_MILLISECONDS = 150;

/**
 * A client that keeps to the protocol and no more: it retries with the same id, moves to the other machine
 * only when its own is gone, and fetches what it missed only after a reconnection.
 */
export function createPhone({ token, conversationId, machines }) {
    const machine = () => machines.find(({ url }) => url);
    const request = (...call) => createCaller(machine(), token).request(...call);
    const acknowledged = { messages: [], posts: [], photos: [] };
    /** The ids that it knows of, by sequence number less one. */
    const thread = [];
    /** Every refusal but "unavailable", which is the only one that a fault may cause. */
    const wrongAnswers = [];
    let socket;
    let onAnswer;
    let isOff = false;

    function refuse(error) {
        if (error.code !== "unavailable") wrongAnswers.push(error);
        throw new Error(error.message);
    }
    const bodyOf = ({ body }) => (body.error ? refuse(body.error) : body);
    const learn = ({ id, seq }) => (thread[seq - 1] = id);

    async function catchUp() {
        if (isOff) return;
        const after = [...thread, undefined].indexOf(undefined);
        const page = bodyOf(await request("GET", `/conversations/${conversationId}/messages?after=${after}`));
        page.items.forEach(learn);
        if (page.nextCursor) await catchUp();
    }

    function dial() {
        if (isOff) return;
        const { url, proxyHeaders } = machine();
        socket = new WebSocket(`${url}/ws`, {
            headers: { ...proxyHeaders, Authorization: `Bearer ${token}` },
        });
        socket.on("open", () => eventually(catchUp));
        socket.on("message", (data) => {
            const frame = JSON.parse(data);
            if (frame.type === "message") learn(frame);
            if (frame.type === "ack" || frame.type === "error") onAnswer(frame);
        });
        socket.on("error", () => {});
        socket.on("close", () => {
            onAnswer?.({ code: "unavailable", message: "The socket closed" });
            setTimeout(dial, REDIAL_MILLISECONDS);
        });
    }
    dial();

    async function send(frame) {
        assert.equal(socket.readyState, WebSocket.OPEN);
        socket.send(JSON.stringify(frame));
        const answer = await new Promise((resolve) => (onAnswer = resolve));
        return answer.type === "ack" ? answer : refuse(answer);
    }

    return {
        token,
        conversationId,
        acknowledged,
        thread,
        wrongAnswers,
        async say() {
            const frame = {
                type: "message",
                id: randomUUID(),
                conversationId,
                kind: "text",
                body: "Still on?",
            };
            acknowledged.messages.push(await eventually(() => send(frame)));
        },
        async publish() {
            const key = { "Idempotency-Key": randomUUID() };
            const attempt = () => request("POST", "/posts", swapPost(), key).then(bodyOf);
            acknowledged.posts.push((await eventually(attempt)).id);
        },
        async upload() {
            const key = { "Idempotency-Key": randomUUID() };
            const attempt = () => sendForm(machine(), { token }, photoForm(), key).then(bodyOf);
            acknowledged.photos.push((await eventually(attempt)).url);
        },
        /** Moves back to its own machine, as a load balancer would in time have it do. */
        returnHome() {
            if (new URL(socket.url).port !== new URL(machine().url).port) socket.terminate();
        },
        switchOff() {
            isOff = true;
            socket.terminate();
        },
    };
}
