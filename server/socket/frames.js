import { messageFrameSchema } from "@goodturn/rules/messages";
import { sendMessage } from "../actions/chat/sendMessage.js";
import { invalid, parseInput } from "../errors.js";
import { explainFailure } from "../http/failures.js";
import { sendText } from "./hub.js";

// Reading stops while this many frames wait, so that a flood fills the sender's buffer and not ours.
const MAX_WAITING_FRAMES = 64;

/** Each frame that a client may send, and its answer. */
export const FRAME_HANDLERS = new Map([
    ["ping", () => ({ type: "pong" })],
    [
        "message",
        async (context, session, frame) => {
            const seq = await sendMessage(context, session, parseInput(messageFrameSchema, frame));
            return { type: "ack", id: frame.id, seq };
        },
    ],
]);

function readFrame(data) {
    try {
        return JSON.parse(data) ?? {};
    } catch {
        return {};
    }
}

async function answer(context, session, frame) {
    try {
        const handle = FRAME_HANDLERS.get(frame.type);
        if (!handle) throw invalid({ type: "Send a JSON object of a known type." });
        return await handle(context, session, frame);
    } catch (error) {
        const id = typeof frame.id === "string" ? frame.id : null;
        return { type: "error", id, ...explainFailure(context, error).toJSON() };
    }
}

/** Answers a socket's frames one at a time, which keeps a sender's messages in order. */
export function answerFrames(context, socket, session) {
    let latest = Promise.resolve();
    let waiting = 0;

    socket.on("message", (data) => {
        if (++waiting >= MAX_WAITING_FRAMES) socket.pause();
        latest = latest.then(async () => {
            sendText(socket, JSON.stringify(await answer(context, session, readFrame(data))));
            if (--waiting === 0 && socket.isPaused) socket.resume();
        });
    });

    return function finishAnswering() {
        socket.removeAllListeners("message");
        return latest;
    };
}
