import { unreachable } from "../../../utils/apiError";

/** The server carries out the next create, but its reply never reaches the phone. */
export function loseNextReply(server) {
    const { handle } = server;
    server.handle = (request) => {
        const reply = handle(request);
        if (request.method !== "POST") return reply;
        server.handle = handle;
        throw unreachable();
    };
}
