import assert from "node:assert/strict";
import { openSocket } from "./socketClient.js";

/**
 * Calls the API as an outside program would. `request` returns `{status, headers, body}` whatever happens.
 * The verbs expect success and return the body.
 */
export function createCaller(server, token) {
    async function request(method, path, body, headers) {
        const response = await fetch(server.url + path, {
            method,
            headers: {
                ...server.proxyHeaders,
                ...(token && { Authorization: `Bearer ${token}` }),
                ...(body !== undefined && { "Content-Type": "application/json" }),
                ...headers,
            },
            body: JSON.stringify(body),
        });
        const isJson = response.headers.get("Content-Type")?.includes("json");
        return {
            status: response.status,
            headers: response.headers,
            body: await response[isJson ? "json" : "text"](),
        };
    }

    const succeeding = (method) => async (path, body, headers) => {
        const reply = await request(method, path, body, headers);
        assert.ok(
            reply.status < 300,
            `${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`,
        );
        return reply.body;
    };
    const get = succeeding("GET");

    /** Every item of a list, across its pages. */
    async function getAll(path, cursor) {
        const page = await get(cursor ? `${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}` : path);
        return page.nextCursor ? [...page.items, ...(await getAll(path, page.nextCursor))] : page.items;
    }

    return {
        token,
        request,
        get,
        getAll,
        post: succeeding("POST"),
        put: succeeding("PUT"),
        patch: succeeding("PATCH"),
        delete: succeeding("DELETE"),
        connect: (target = server) =>
            openSocket(target, { headers: { ...target.proxyHeaders, Authorization: `Bearer ${token}` } }),
    };
}

/** Checks a refusal's status and code, and returns its error. */
export async function assertRefused(pendingReply, status, code) {
    const { status: actualStatus, body } = await pendingReply;
    assert.deepEqual({ status: actualStatus, code: body.error?.code }, { status, code });
    return body.error;
}
