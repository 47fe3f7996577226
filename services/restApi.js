import { SECOND } from "@goodturn/rules/time";
import { ApiError, unreachable } from "../utils/apiError";

const USUAL_TIMEOUT = 15 * SECOND;

async function exchange(url, init, timeout) {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeout);
    try {
        const reply = await fetch(url, { ...init, signal: deadline.signal });
        return {
            ok: reply.ok,
            status: reply.status,
            content: reply.status === 204 ? null : await reply.json(),
        };
    } catch {
        // A reply that is not JSON came from a proxy or a Wi-Fi login page, so it too counts as none.
        throw unreachable();
    } finally {
        clearTimeout(timer);
    }
}

/** The `Api` interface over HTTP. */
export function createRestApi({ serverUrl }) {
    let currentSession = null;

    return {
        setSession(session) {
            currentSession = session;
        },

        async request(method, path, { body, idempotencyKey, timeout = USUAL_TIMEOUT } = {}) {
            const session = currentSession;
            const headers = {
                Accept: "application/json",
                ...(session && { Authorization: `Bearer ${session.token}` }),
                ...(body && { "Content-Type": "application/json" }),
                ...(idempotencyKey && { "Idempotency-Key": idempotencyKey }),
            };
            const init = { method, headers, body: body && JSON.stringify(body) };
            const { ok, status, content } = await exchange(serverUrl + path, init, timeout);
            if (ok) return content;
            if (!content?.error?.code) throw unreachable();

            // A late reply to an earlier session says nothing about this one.
            if (status === 401 && session === currentSession) session?.onLapse();
            throw new ApiError(status, content.error);
        },
    };
}
