import { SECOND } from "@goodturn/rules/time";
import { ApiError, unreachable } from "../utils/apiError";

const USUAL_TIMEOUT = 15 * SECOND;

async function sendJson(url, { fileType, ...init }) {
    const reply = await fetch(url, init);
    const { status } = reply;
    return fileType && reply.ok && reply.headers.get("Content-Type")?.startsWith(fileType)
        ? { status, bytes: new Uint8Array(await reply.arrayBuffer()) }
        : { status, body: await reply.text() };
}

/** Runs `send(signal, restartClock)`, and gives up on it when the clock reaches `timeout`. */
async function exchange(send, timeout) {
    const deadline = new AbortController();
    let timer;
    function restartClock() {
        clearTimeout(timer);
        timer = setTimeout(() => deadline.abort(), timeout);
    }

    try {
        restartClock();
        const { status, body, bytes } = await send(deadline.signal, restartClock);
        return { ok: status < 300, status, content: status === 204 ? null : (bytes ?? JSON.parse(body)) };
    } catch {
        // A reply that is not JSON came from a proxy or a Wi-Fi login page, so it too counts as none.
        throw unreachable();
    } finally {
        clearTimeout(timer);
    }
}

/** The `Api` interface over HTTP. */
export function createRestApi({ serverUrl, sendPhoto }) {
    let currentSession = null;

    const sending =
        (url, { method, headers, body, photo, fileType }) =>
        (signal, restartClock) => {
            if (!photo)
                return sendJson(url, {
                    method,
                    headers,
                    signal,
                    fileType,
                    body: body && JSON.stringify(body),
                });
            // A slow upload may take as long as it needs, so long as it moves.
            function onProgress(share) {
                restartClock();
                photo.onProgress(share);
            }
            return sendPhoto(url, { uri: photo.uri, headers, signal, onProgress });
        };

    return {
        setSession(session) {
            currentSession = session;
        },

        async request(method, path, { body, photo, fileType, idempotencyKey, timeout = USUAL_TIMEOUT } = {}) {
            const session = currentSession;
            const headers = {
                Accept: fileType ?? "application/json",
                ...(session && { Authorization: `Bearer ${session.token}` }),
                ...(body && { "Content-Type": "application/json" }),
                ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
            };
            const send = sending(serverUrl + path, { method, headers, body, photo, fileType });
            const { ok, status, content } = await exchange(send, timeout);
            if (ok) return content;
            if (!content?.error?.code) throw unreachable();

            // A late reply to an earlier session says nothing about this one.
            if (status === 401 && session === currentSession) session?.onLapse();
            throw new ApiError(status, content.error);
        },
    };
}
