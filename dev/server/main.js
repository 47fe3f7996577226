import { parseArgs } from "node:util";
import { loadBundledPlaces } from "../../server/actions/places/loadBundledPlaces.js";
import { startServer } from "../../server/startServer.js";
import { printCode, printWelcome } from "./banner.js";
import { ensureDatabase } from "./databases.js";
import { startBundler } from "./expo.js";
import { startInbox } from "./inbox.js";
import { localParts } from "./localParts.js";
import { startMailCatcher } from "./mailCatcher.js";
import { claimablePort } from "./ports.js";
import { seedOnce } from "./sample/seedOnce.js";

const running = [];
let stopping = null;

function stopEverything(exitCode) {
    stopping ??= Promise.allSettled(running.map((part) => part.stop())).then(() => process.exit(exitCode));
}

function keep(part) {
    running.push(part);
    return part;
}

async function run() {
    const { values } = parseArgs({ options: { reset: { type: "boolean" } } });
    const ports = {
        app: await claimablePort("APP_PORT", 8081),
        api: await claimablePort("API_PORT", 4000),
        inbox: await claimablePort("INBOX_PORT", 8025),
    };
    const databaseUrl = await ensureDatabase("goodturn_dev");

    const catcher = keep(await startMailCatcher({ onMail: printCode }));
    keep(await startInbox({ port: ports.inbox, mails: catcher.mails }));

    // Every interface, so that a phone on the same network reaches it.
    const settings = { HOST: "0.0.0.0", PORT: ports.api, PUBLIC_URL: `http://localhost:${ports.api}` };
    const parts = localParts({ databaseUrl, smtpPort: catcher.port, settings });
    console.log("Starting Goodturn. The first start loads place names and the sample, and takes longer.");
    // The browser app has a port of its own, and its passkeys name that origin.
    const appOrigin = `http://localhost:${ports.app}`;
    const server = keep(await startServer({ ...parts, appOrigin, loadPlaces: loadBundledPlaces }));
    await seedOnce(server.context, values);
    await server.startJobs();

    const bundler = keep(startBundler({ port: ports.app, serverUrl: settings.PUBLIC_URL }));
    bundler.ready.then(() => printWelcome(ports));
    await bundler.exited;
    throw new Error("Expo has stopped. Its last lines above say why.");
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopEverything(0));

run().catch((error) => {
    if (!stopping) console.error(error.message);
    stopEverything(1);
});
