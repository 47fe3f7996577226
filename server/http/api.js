import express from "express";
import helmet from "helmet";
import { notFound, refuseIf } from "../errors.js";
import { replyToFailure } from "./failures.js";
import { handlerFor } from "./handlerFor.js";
import { whyNotAdmit } from "./transport.js";

/** Logs the route's pattern and never the address asked for, which can hold a member's place or words. */
const logRequests = (log) => (request, response, next) => {
    const startedAt = performance.now();
    response.on("finish", () => {
        const milliseconds = Math.round(performance.now() - startedAt);
        log.info(
            { method: request.method, route: request.route?.path, status: response.statusCode, milliseconds },
            "Request",
        );
    });
    next();
};

export function createApi(context, { routes, transport }) {
    const api = express();
    api.set("trust proxy", context.settings.TRUST_PROXY ?? false);
    api.disable("etag").disable("x-powered-by");

    api.use(logRequests(context.log), helmet(), ...transport.middleware, (request, response, next) => {
        response.setHeader("Cache-Control", "no-store");
        // A load balancer checks health from behind the proxy.
        if (request.path !== "/health") refuseIf(whyNotAdmit(transport, request));
        next();
    });
    for (const route of routes) api[route.method.toLowerCase()](route.path, handlerFor(context, route));
    api.use((_request, _response, next) => next(notFound("page")), replyToFailure(context));
    return api;
}
