import { WebSocketServer } from "ws";
import { authenticate } from "../actions/accounts/sessions.js";
import { answerFrames } from "./frames.js";
import { admit, TOKEN_PROTOCOL, tokenOf, turnAway } from "./handshake.js";
import { closeAsSignedOut, createHub, cutOffIfBehind } from "./hub.js";

// Room for the longest message with every character escaped.
const MAX_FRAME_BYTES = 32 * 1024;
const HEARTBEAT_MILLISECONDS = 30_000;
const SERVICE_RESTART = 1012;

const askToReconnect = (socket) => socket.close(SERVICE_RESTART);

export function serveSockets(context, { listener, ...door }) {
    const hub = createHub();
    const links = new Map();
    const server = new WebSocketServer({
        noServer: true,
        clientTracking: false,
        maxPayload: MAX_FRAME_BYTES,
        closeTimeout: 2000,
        handleProtocols: (offered) => offered.has(TOKEN_PROTOCOL) && TOKEN_PROTOCOL,
    });

    function serve(socket, session, token) {
        const link = { isAlive: true, finishAnswering: answerFrames(context, socket, session) };
        links.set(socket, link);
        hub.add(socket, session);
        socket.on("pong", () => (link.isAlive = true));
        // ws answers each ping by itself, and those answers can pile up too.
        socket.on("ping", () => cutOffIfBehind(socket));
        socket.on("close", () => links.delete(socket));
        // ws closes a socket that breaks the protocol by itself, but an unheard error would end the process.
        socket.on("error", (err) => context.log.debug({ err }, "A socket failed"));

        // A sign-out during the handshake found no socket to close.
        authenticate(context, token).catch(({ code }) =>
            code === "signed_out" ? closeAsSignedOut(socket) : askToReconnect(socket),
        );
    }

    listener.on("upgrade", async (request, connection, head) => {
        connection.on("error", connection.destroy);
        try {
            const session = await admit(context, door, request);
            server.handleUpgrade(request, connection, head, (socket) =>
                serve(socket, session, tokenOf(request)),
            );
        } catch (error) {
            turnAway(context, connection, error);
        }
    });

    context.events.on("event", hub.deliver);
    context.events.on("gap", () => [...links.keys()].forEach(askToReconnect));

    const heartbeat = setInterval(() => {
        for (const [socket, link] of links) {
            if (link.isAlive) socket.ping();
            else socket.terminate();
            link.isAlive = false;
        }
    }, HEARTBEAT_MILLISECONDS).unref();

    return {
        /** Answers the frames already read, then sends every client to another process. */
        close() {
            clearInterval(heartbeat);
            server.close();
            return Promise.all(
                [...links].map(([socket, link]) => link.finishAnswering().then(() => askToReconnect(socket))),
            );
        },
    };
}
