import { promisify } from "node:util";
import { id, text } from "@goodturn/rules/fields";
import express from "express";
import * as z from "zod";
import { spendAllowance } from "../actions/allowances.js";
import { keyedHash } from "../actions/hashes.js";
import { notFound, parseInput } from "../errors.js";
import { GUARDS } from "./access.js";
import { networkOf } from "./networkOf.js";

// Whatever its label, a body is read as JSON. Skipping it would pass it off as an empty one.
const readJson = promisify(express.json({ limit: "64kb", type: () => true }));

const retryHeaderSchema = z.object({ "idempotency-key": text({ min: 1, max: 200 }).optional() });

/** An `:id` or `:somethingId` that is no UUID names nothing. */
function parseParameter([name, value]) {
    if (!/^id$|Id$/.test(name)) return [name, value];
    const { success, data } = id.safeParse(value);
    if (!success) throw notFound("page");
    return [name, data];
}

/** What `createOnce` needs to recognise a retry. */
function attemptOf(request, session, input) {
    const key = parseInput(retryHeaderSchema, request.headers)["idempotency-key"];
    return key && session
        ? { accountId: session.accountId, scope: request.path, key, input: input ?? null }
        : null;
}

/**
 * Turns a row of the route table into an Express handler. The row's `handle(context, call)` returns a
 * record, JSON text, or nothing for a 204. A row that answers with something else has a `reply`.
 */
export function handlerFor(context, route) {
    const guard = GUARDS[route.access];
    if (!guard) throw new Error(`${route.method} ${route.path} names no access level`);

    return async (request, response) => {
        if (route.networkLimit) {
            const network = keyedHash(context, "network", networkOf(request.ip));
            await spendAllowance(context, route.networkLimit, network);
        }
        const { session, member } = await guard(context, request);
        const params = Object.fromEntries(Object.entries(request.params).map(parseParameter));
        const query = route.query && parseInput(route.query, request.query);
        if (route.body) await readJson(request, response);
        const body = route.body && parseInput(route.body, request.body ?? {});
        const attempt = route.status === 201 ? attemptOf(request, session, body) : null;

        const result = await route.handle(context, {
            session,
            member,
            params,
            query,
            body,
            attempt,
            request,
        });

        if (route.reply) return route.reply(response, result);
        if (result === undefined) return response.status(204).end();
        response.status(route.status ?? 200).setHeader("Content-Type", "application/json; charset=utf-8");
        response.end(typeof result === "string" ? result : JSON.stringify(result));
    };
}
