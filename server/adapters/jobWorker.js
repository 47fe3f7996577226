import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { run } from "graphile-worker";
import pg from "pg";
import { FREE_ABANDONED_JOBS, REMOVE_SPENT_JOBS, STAY_PRESENT } from "../db/queries/presence.js";

export const WORKER_NAME = "goodturn jobs";

const CONCURRENCY = 4;
const ROUND_MILLISECONDS = 2000;

// Unbatched, a failure to record a job's end is an unhandled rejection. Batched, it only stops the runner.
const BATCHED = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

const ignore = () => {};

/**
 * Runs jobs until it is stopped, in shifts. Any database fault ends a shift, since it may have left a job
 * locked. Every live shift frees the jobs of ended ones, which graphile-worker would hold for four hours.
 */
export function startJobWorker({ url, log }, options) {
    const stopping = new AbortController();
    const pause = () => sleep(ROUND_MILLISECONDS, null, { signal: stopping.signal }).catch(ignore);
    const pgPool = new pg.Pool({
        connectionString: url,
        application_name: WORKER_NAME,
        // One more listens for new jobs, and one holds the shift's lock.
        max: CONCURRENCY + 2,
        keepAlive: true,
        connectionTimeoutMillis: 5000,
    });
    // The next query on a broken connection reports the fault.
    pgPool.on("error", ignore).on("connect", (client) => client.on("error", ignore));

    async function workShift(connection) {
        const events = new EventEmitter();
        const created = once(events, "pool:create");
        let fault = null;
        let hasStopped = false;
        events.on("worker:getJob:error", ({ error }) => (fault = error));
        events.on("stop", () => (hasStopped = true));

        const runner = await run({ ...options, pgPool, events, concurrency: CONCURRENCY, preset: BATCHED });
        try {
            const [{ workerPool }] = await created;
            await connection.query(STAY_PRESENT, [workerPool.id]);
            while (!hasStopped && !stopping.signal.aborted) {
                if (fault) throw fault;
                await connection.query(FREE_ABANDONED_JOBS, [workerPool.id]);
                await connection.query(REMOVE_SPENT_JOBS);
                await pause();
            }
        } finally {
            await (hasStopped ? runner.promise : runner.stop());
        }
    }

    async function workShifts() {
        while (!stopping.signal.aborted) {
            try {
                const connection = await pgPool.connect();
                await workShift(connection).finally(() => connection.release(true));
            } catch (err) {
                log.warn({ err }, "Jobs are waiting for the database");
                await pause();
            }
        }
        await pgPool.end();
    }

    const finished = workShifts();
    return {
        /** Resolves once the running jobs have ended. */
        stop() {
            stopping.abort();
            return finished;
        },
    };
}
