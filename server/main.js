import { loadPlacesApart } from "./loadPlacesApart.js";
import { productionParts } from "./productionParts.js";
import { startServer } from "./startServer.js";

try {
    const server = await startServer({ ...productionParts(process.env), loadPlaces: loadPlacesApart });
    server.startJobs();
    for (const signal of ["SIGINT", "SIGTERM"]) {
        process.once(signal, () => server.stop().then(() => process.exit(0)));
    }
    server.context.log.info({ port: server.port }, "Goodturn is listening");
} catch (error) {
    console.error(`Goodturn cannot start.\n${error.message}`);
    process.exit(1);
}
