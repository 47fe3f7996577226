import { createEventBus } from "./adapters/eventBus.js";
import { createJobQueue } from "./adapters/jobQueue.js";
import { openDatabase } from "./db/database.js";

const systemClock = { now: () => new Date() };

/** What every action is handed: the caller's settings, log and adapters, and all that lives in PostgreSQL. */
export async function openContext({ settings, log, clock = systemClock, ...adapters }) {
    let events = null;
    // A statement can commit and lose its reply, and then its action never sends the event.
    const db = await openDatabase(settings.DATABASE_URL, { onConnectionLost: () => events?.reportGap() });
    events = await createEventBus({ url: settings.DATABASE_URL, log });
    const jobs = createJobQueue({ url: settings.DATABASE_URL, db, log });

    async function close() {
        await jobs.close();
        await events.close();
        await db.close();
    }

    return { ...adapters, settings, log, clock, db, events, jobs, close };
}
