import { SESSION_ENDED } from "@goodturn/rules/signIn";
import { SECOND } from "@goodturn/rules/time";
import { createEmitter } from "../utils/emitter";

const WAITS = {
    firstBackoff: SECOND,
    longestBackoff: 30 * SECOND,
    handshake: 15 * SECOND,
    quietBeforePing: 25 * SECOND,
    pong: 8 * SECOND,
};

/** The `Chat` interface over a WebSocket. `openSocket(url, token)` makes the platform's handshake. */
export function createSocketChat({ serverUrl, openSocket }) {
    const url = `${serverUrl.replace(/^http/, "ws")}/ws`;
    const events = createEmitter();
    let token = null;
    let socket = null;
    let isOpen = false;
    let isAwaitingPong = false;
    let failures = 0;
    let timer;

    // The link waits for one thing at a time: a handshake, a quiet spell, a pong or its next try.
    function waitFor(delay, then) {
        clearTimeout(timer);
        timer = setTimeout(then, delay);
    }

    function send(frame) {
        if (isOpen) socket.send(JSON.stringify(frame));
    }

    function ping() {
        isAwaitingPong = true;
        waitFor(WAITS.pong, redialLater);
        send({ type: "ping" });
    }

    function noteSignOfLife() {
        isAwaitingPong = false;
        waitFor(WAITS.quietBeforePing, ping);
    }

    function dial() {
        waitFor(WAITS.handshake, redialLater);
        socket = openSocket(url, token);
        socket.onopen = () => {
            isOpen = true;
            ping();
            events.emit("open");
        };
        socket.onmessage = ({ data }) => {
            // Only an answer resets the backoff: a server that accepts and drops at once is still failing.
            failures = 0;
            noteSignOfLife();
            const frame = JSON.parse(data);
            if (frame.type !== "pong") events.emit("frame", frame);
        };
        socket.onerror = redialLater;
        socket.onclose = ({ code }) => {
            if (code !== SESSION_ENDED) return redialLater();
            disconnect();
            events.emit("lapse");
        };
    }

    function hangUp() {
        clearTimeout(timer);
        if (!socket) return;
        // A dead link can take minutes to finish closing, so nothing more is heard from it.
        socket.onopen = socket.onmessage = socket.onclose = socket.onerror = () => {};
        socket.close();
        socket = null;
        isOpen = false;
        events.emit("close");
    }

    function redialLater() {
        hangUp();
        if (!token) return;
        // The jitter spreads out the phones that one restart of the server cut off together.
        const ceiling = Math.min(WAITS.longestBackoff, WAITS.firstBackoff * 2 ** failures++);
        waitFor((ceiling * (1 + Math.random())) / 2, dial);
    }

    function disconnect() {
        token = null;
        hangUp();
    }

    return {
        connect(sessionToken) {
            disconnect();
            token = sessionToken;
            failures = 0;
            dial();
        },
        wake() {
            if (token && !socket) dial();
            else if (isOpen && !isAwaitingPong) ping();
        },
        disconnect,
        send,
        on: events.on,
    };
}
