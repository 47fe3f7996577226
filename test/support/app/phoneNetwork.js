import { createMemoryClients } from "../memory/clients";

const tokenIn = (headers) => headers.Authorization?.replace("Bearer ", "");

/** Puts the in-memory server behind the phone's own `fetch` and `WebSocket`. */
export function connectPhoneNetwork(server, serverUrl) {
    const reply = (status, content) => ({
        status,
        ok: status < 300,
        text: async () => JSON.stringify(content),
    });

    globalThis.fetch = async (url, { method, headers, body }) => {
        const request = { method, path: url.replace(serverUrl, ""), token: tokenIn(headers) };
        try {
            return reply(200, await server.handle({ ...request, body: body && JSON.parse(body) }));
        } catch ({ status, code, message }) {
            return reply(status, { error: { code, message } });
        }
    };

    globalThis.WebSocket = jest.fn((_url, _protocols, { headers }) => {
        const { chat } = createMemoryClients(server);
        const socket = { send: (text) => chat.send(JSON.parse(text)), close: chat.disconnect };
        chat.on("open", () => socket.onopen());
        chat.on("frame", (frame) => socket.onmessage({ data: JSON.stringify(frame) }));
        chat.connect(tokenIn(headers));
        return socket;
    });
}
