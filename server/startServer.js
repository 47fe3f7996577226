import { once } from "node:events";
import { readFileSync } from "node:fs";
import http from "node:http";
import https from "node:https";
import { openContext } from "./context.js";
import { createApi } from "./http/api.js";
import { ENCRYPTED_ONLY } from "./http/transport.js";
import { JOBS } from "./jobs/index.js";
import { ROUTES } from "./routes/index.js";
import { serveSockets } from "./socket/serveSockets.js";

const DRAIN_MILLISECONDS = 10_000;

const createListener = ({ TLS_CERT_FILE, TLS_KEY_FILE }, api) =>
    TLS_CERT_FILE
        ? https.createServer({ cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }, api)
        : http.createServer(api);

/** Migrates and listens. Each entry point hands in its own settings, log, mailer and clock. */
export async function startServer({ transport = ENCRYPTED_ONLY, routes = ROUTES, loadPlaces, ...parts }) {
    const context = await openContext(parts);
    await loadPlaces?.(context);
    const api = createApi(context, { routes, transport });
    const listener = createListener(context.settings, api);
    const sockets = serveSockets(context, { listener, api, transport });
    await once(listener.listen(context.settings.PORT, context.settings.HOST), "listening");

    async function stop() {
        const drained = once(listener.close(), "close");
        const deadline = setTimeout(() => listener.closeAllConnections(), DRAIN_MILLISECONDS);
        await Promise.all([sockets.close(), drained]);
        clearTimeout(deadline);
        await context.close();
        context.mailer.close();
    }

    return {
        context,
        port: listener.address().port,
        startJobs: () => context.jobs.start(JOBS, context),
        stop,
    };
}
