import { unreachable } from "../../../utils/apiError";

/** The server carries out the next write, and `carry` decides what becomes of its reply. */
function interceptNextReply(server, carry) {
    const { handle } = server;
    server.handle = (request) => {
        const reply = handle(request);
        if (["GET", "FRAME"].includes(request.method)) return reply;
        server.handle = handle;
        return carry(reply);
    };
}

export const loseNextReply = (server) => interceptNextReply(server, () => Promise.reject(unreachable()));

/** The reply arrives when the returned function is called. */
export function holdNextReply(server) {
    let deliver;
    interceptNextReply(server, (reply) => new Promise((resolve) => (deliver = () => resolve(reply))));
    return () => deliver();
}
