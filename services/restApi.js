import { SECOND } from "@goodturn/rules/time";
import { ApiError, unreachable } from "../utils/apiError";

const USUAL_TIMEOUT = 15 * SECOND;

function keepPiece(file, bytes) {
    try {
        file.append(bytes);
    } catch (cause) {
        throw new ApiError(0, {
            code: "unsaved",
            message: "That file couldn't be saved. Free some space on your phone and try again.",
            cause,
        });
    }
}

async function sendJson(url, { file, ...init }, restartClock) {
    const reply = await fetch(url, init);
    const { status } = reply;
    const isFile = file && reply.ok && reply.headers.get("Content-Type")?.startsWith(file.type);
    if (!isFile) return { status, body: await reply.text() };

    // In pieces, since years of photos would fit neither in memory nor in one timeout.
    const reader = reply.body.getReader();
    for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
        restartClock();
        keepPiece(file, piece.value);
    }
    return { status, isFile };
}

// On iOS, Expo's fetch never settles the reading of a body that was cut off or aborted.
const untilAborted = (sending, signal) =>
    new Promise((resolve, reject) => {
        signal.addEventListener("abort", reject);
        sending.then(resolve, reject);
    });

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
        const { signal } = deadline;
        const { status, body, isFile } = await untilAborted(send(signal, restartClock), signal);
        return { ok: status < 300, status, content: status === 204 || isFile ? null : JSON.parse(body) };
    } catch (error) {
        deadline.abort();
        if (error instanceof ApiError) throw error;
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
        (url, { method, headers, body, photo, file }) =>
        (signal, restartClock) => {
            if (!photo)
                return sendJson(
                    url,
                    { method, headers, signal, file, body: body && JSON.stringify(body) },
                    restartClock,
                );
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

        async request(method, path, { body, photo, file, idempotencyKey, timeout = USUAL_TIMEOUT } = {}) {
            const session = currentSession;
            const headers = {
                Accept: file?.type ?? "application/json",
                ...(session && { Authorization: `Bearer ${session.token}` }),
                ...(body && { "Content-Type": "application/json" }),
                ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
            };
            const send = sending(serverUrl + path, { method, headers, body, photo, file });
            const { ok, status, content } = await exchange(send, timeout);
            if (ok) return content;
            if (!content?.error?.code) throw unreachable();

            // A late reply to an earlier session says nothing about this one.
            if (status === 401 && session === currentSession) session?.onLapse();
            throw new ApiError(status, content.error);
        },
    };
}
