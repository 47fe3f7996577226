import { accountRoutes } from "./accountRoutes";
import { chatRoutes } from "./chatRoutes";
import { exchangeRoutes } from "./exchangeRoutes";
import { addNeighbour } from "./neighbours";
import { photoRoutes } from "./photoRoutes";
import { postRoutes } from "./postRoutes";
import { privacyRoutes } from "./privacyRoutes";
import { apiError, found } from "./refusals";
import { responseRoutes } from "./responseRoutes";
import { safetyRoutes } from "./safetyRoutes";

const ROUTES = {
    ...accountRoutes,
    ...privacyRoutes,
    ...photoRoutes,
    ...postRoutes,
    ...responseRoutes,
    ...exchangeRoutes,
    ...chatRoutes,
    ...safetyRoutes,
};

const NEEDS_NO_SESSION = /^\/(auth\/(?!sign-out)|deletion-checks)/;
const NEEDS_NO_PROFILE = /^\/(auth\/|members\/me$|geocode|photos|deletion-)/;

const overTheWire = (value) => (value instanceof Promise ? value : JSON.parse(JSON.stringify(value ?? null)));

function findRoute(routes, method, pathname) {
    for (const [name, handler] of routes) {
        const match = `${method} ${pathname}`.match(`^${name.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`);
        if (match) return { handler, params: { ...match.groups } };
    }
}

/** The core routes with no network or database, for screen tests. test/client/contract.test.js keeps it honest. */
export function createMemoryServer() {
    const db = {
        codes: new Map(),
        sessions: new Map(),
        passkeys: [],
        leavers: new Set(),
        members: [],
        photos: new Map(),
        posts: [],
        responses: [],
        conversations: [],
        blocks: [],
        reports: [],
    };
    const routes = Object.entries(ROUTES);
    const links = new Set();
    const firstResults = new Map();
    const requests = [];

    const memberOf = (token) => db.members.find(({ email }) => email === db.sessions.get(token));

    function push(memberIds, frame) {
        links.forEach((link) => memberIds.includes(memberOf(link.token)?.id) && link.deliver(frame));
    }

    function endSession(token) {
        db.sessions.delete(token);
        links.forEach((link) => link.token === token && link.end());
    }

    function answer({ method, path, token, body, photo, idempotencyKey }) {
        const [pathname, search] = path.split("?");
        const { handler, params } = found(findRoute(routes, method, pathname));
        const caller = { token, email: db.sessions.get(token), member: memberOf(token) };
        if (!caller.email && !NEEDS_NO_SESSION.test(pathname)) throw apiError("signed_out");
        if (!caller.member && !NEEDS_NO_PROFILE.test(pathname)) throw apiError("profile_required");

        const input = {
            params,
            query: Object.fromEntries(new URLSearchParams(search)),
            body: overTheWire(body),
            photo,
            idempotencyKey,
        };
        return overTheWire(handler({ db, push, endSession, now: new Date(), ...caller, ...input }));
    }

    function answerOnce(request) {
        const key = [request.token, request.path, request.idempotencyKey].join();
        const body = JSON.stringify(request.body);
        if (!firstResults.has(key)) firstResults.set(key, { body, result: answer(request) });
        const first = firstResults.get(key);
        if (first.body === body) return first.result;
        throw apiError("wrong_state", "That was already sent.", { recordId: first.result?.id });
    }

    const server = {
        db,
        links,
        /** What the apps have asked, in order, as `{method, path, body, idempotencyKey}`. */
        requests,
        push,
        endSession,
        answer,
        addMember: (fields) => addNeighbour(server, fields),
        codeFor: (email) => db.codes.get(email),

        handle(request) {
            requests.push(request);
            // An upload is repeated only while its photo is kept, which its own route knows.
            return request.idempotencyKey && !request.photo ? answerOnce(request) : answer(request);
        },

        /**
         * Adds or replaces a route, such as "GET /posts/:id/matches", until the returned function is called.
         * The reply is a value, an error to throw, or a function of `{params, query, body, member, db}`.
         */
        reply(name, reply) {
            function handler(call) {
                if (reply instanceof Error) throw reply;
                return typeof reply === "function" ? reply(call) : reply;
            }
            const route = [name, handler];
            routes.unshift(route);
            return () => void routes.splice(routes.indexOf(route), 1);
        },
    };
    return server;
}
