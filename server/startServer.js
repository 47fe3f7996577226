import { once } from "node:events";
import { openContext } from "./context.js";
import { createApi } from "./http/api.js";
import { createListener, drain } from "./http/listener.js";
import { ENCRYPTED_ONLY } from "./http/transport.js";
import { JOBS } from "./jobs/index.js";
import { ROUTES } from "./routes/index.js";
import { serveSockets } from "./socket/serveSockets.js";

/** Migrates and listens. Each entry point hands in its own settings, log, mailer and clock. */
export async function startServer({ transport = ENCRYPTED_ONLY, routes = ROUTES, loadPlaces, ...parts }) {
    const context = await openContext(parts);
    await loadPlaces?.(context);
    const api = createApi(context, { routes, transport });
    const listener = createListener(context.settings, api);
    const sockets = serveSockets(context, { listener, api, transport });
    await once(listener.listen(context.settings.PORT, context.settings.HOST), "listening");

    async function stop() {
        await Promise.all([drain(listener), sockets.close()]);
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
