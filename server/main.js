import { loadBundledPlaces } from "./actions/places/loadBundledPlaces.js";
import { productionParts } from "./productionParts.js";
import { startServer } from "./startServer.js";

try {
    const server = await startServer({ ...productionParts(process.env), loadPlaces: loadBundledPlaces });
    await server.startJobs();
    server.context.log.info({ port: server.port }, "Goodturn is listening");

    for (const signal of ["SIGINT", "SIGTERM"]) {
        process.once(signal, () => server.stop().then(() => process.exit(0)));
    }
} catch (error) {
    console.error(`Goodturn cannot start.\n${error.message}`);
    process.exit(1);
}
