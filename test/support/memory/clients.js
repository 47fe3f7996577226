import { unreachable } from "../../../utils/apiError";
import { createEmitter } from "../../../utils/emitter";

/** The `Api` interface on the in-memory server. */
function createMemoryApi(server, line) {
    let session = null;
    return {
        setSession(next) {
            session = next;
        },
        async request(method, path, options) {
            if (!line.isUp) throw unreachable();
            try {
                return await server.handle({ method, path, token: session?.token, ...options });
            } catch (error) {
                if (error.status === 401) session?.onLapse();
                throw error;
            }
        },
    };
}

/** The `Chat` interface as an emitter in the same process. As on a socket, every event comes later. */
function createMemoryChat(server, line) {
    const events = createEmitter();
    let token = null;
    let link = null;

    const emitSoon = (event, detail, from = link) =>
        Promise.resolve().then(() => from === link && events.emit(event, detail));

    function hangUp() {
        if (!link) return;
        server.links.delete(link);
        link = null;
        events.emit("close");
    }

    function wake() {
        if (!token || !line.isUp || !server.db.sessions.has(token)) return hangUp();
        if (link) return;
        link = { token, deliver: (frame) => emitSoon("frame", frame), end: () => emitSoon("lapse") };
        server.links.add(link);
        emitSoon("open");
    }

    function connect(sessionToken) {
        hangUp();
        token = sessionToken;
        wake();
    }

    async function send(frame) {
        const from = link;
        if (!from || !line.isUp) return;
        try {
            const answer = await server.handle({
                method: "FRAME",
                path: `/${frame.type}`,
                token,
                body: frame,
            });
            if (answer) emitSoon("frame", answer, from);
        } catch ({ code, message, retryAfter, missingPhotos }) {
            emitSoon(
                "frame",
                { type: "error", id: frame.id, code, message, retryAfter, missingPhotos },
                from,
            );
        }
    }

    return { connect, disconnect: () => connect(null), send, wake, on: events.on };
}

/** `line.isUp` is the phone's connection. */
export const createMemoryClients = (server, line = { isUp: true }) => ({
    api: createMemoryApi(server, line),
    chat: createMemoryChat(server, line),
});
