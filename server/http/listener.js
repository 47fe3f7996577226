import { once } from "node:events";
import { readFileSync } from "node:fs";
import http from "node:http";
import https from "node:https";

// Longer than the minute for which proxies keep a connection, so that none reuses one as we close it.
const IDLE_MILLISECONDS = 65_000;
const DRAIN_MILLISECONDS = 10_000;
const DRAIN_STEP_MILLISECONDS = 50;
const MAX_UNREAD_REPLIES = 8;

/** A caller can send many requests down one connection and read no reply. Each would wait in memory. */
function limitUnreadReplies() {
    const counts = new WeakMap();
    const add = (socket, step) => counts.set(socket, (counts.get(socket) ?? 0) + step).get(socket);
    return ({ socket }, response) => {
        if (add(socket, 1) > MAX_UNREAD_REPLIES) socket.destroy();
        response.on("finish", () => add(socket, -1));
    };
}

export function createListener({ TLS_CERT_FILE, TLS_KEY_FILE }, api) {
    const listener = TLS_CERT_FILE
        ? https.createServer({ cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) })
        : http.createServer();
    listener.keepAliveTimeout = IDLE_MILLISECONDS;
    return listener.setTimeout(IDLE_MILLISECONDS).on("request", limitUnreadReplies()).on("request", api);
}

/** Takes no new connections, and closes each open one as soon as its reply is out. */
export async function drain(listener) {
    listener.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
    const steps = setInterval(() => listener.closeIdleConnections(), DRAIN_STEP_MILLISECONDS);
    const deadline = setTimeout(() => listener.closeAllConnections(), DRAIN_MILLISECONDS);
    await once(listener.close(), "close");
    clearInterval(steps);
    clearTimeout(deadline);
}
