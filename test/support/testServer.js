import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { dropDatabase, ensureDatabase } from "../../dev/server/databases.js";
import { localParts } from "../../dev/server/localParts.js";
import { startMailCatcher } from "../../dev/server/mailCatcher.js";
import { JOBS } from "../../server/jobs/index.js";
import { startServer } from "../../server/startServer.js";
import { createMovableClock } from "./movableClock.js";
import { keepTransactionsToOneConnection } from "./oneConnection.js";

/** The real server on a database and an SMTP listener of its own. Jobs run only when a test asks. */
export async function startTestServer({ settings, ...parts } = {}) {
    const databaseName = `goodturn_test_${randomUUID().replaceAll("-", "")}`;
    const databaseUrl = await ensureDatabase(databaseName);
    const clock = createMovableClock();
    let catcher = await startMailCatcher();
    const { mails, port: smtpPort } = catcher;

    /** Another server on the same database, as a second machine would run. */
    async function startTwin(overrides = { PORT: 0 }) {
        const local = localParts({ databaseUrl, smtpPort, settings: { ...settings, ...overrides } });
        const twin = await startServer({ ...local, clock, ...parts });
        keepTransactionsToOneConnection(twin.context.db);
        return { ...twin, url: `http://127.0.0.1:${twin.port}`, mails };
    }
    let running = await startTwin({});

    return {
        url: running.url,
        databaseUrl,
        clock,
        mails,
        startTwin,
        get context() {
            return running.context;
        },
        get db() {
            return running.context.db;
        },
        mailsTo: (address) => mails.filter(({ recipient }) => recipient === address),
        stopMail: () => catcher.stop(),
        resumeMail: async () => void (catcher = await startMailCatcher({ port: smtpPort, mails })),
        startJobs: () => running.startJobs(),
        runQueuedJobs: () => running.context.jobs.drain(JOBS, running.context),
        runJob: (name, payload) => JOBS.find((job) => job.name === name).run(running.context, payload),
        async restart() {
            await running.stop();
            running = await startTwin({ PORT: running.port });
        },
        async stop() {
            await running.stop();
            await catcher.stop();
            await dropDatabase(databaseName);
            await rm(running.context.settings.PHOTO_STORE, { recursive: true, force: true });
        },
    };
}
