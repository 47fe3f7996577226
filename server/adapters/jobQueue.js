import { Logger, parseCronItems, runOnce } from "graphile-worker";
import { statement } from "../db/statement.js";
import { withoutValues } from "../log.js";
import { startJobWorker } from "./jobWorker.js";

const ADD_JOB = statement(
    "add-job",
    "SELECT id FROM graphile_worker.add_job($name::text, $payload::json, job_key := $key::text)",
);

/**
 * The job queue in PostgreSQL. A job is `{name, schedule?, run(context, payload)}`, where `schedule` is a
 * cron pattern in UTC. A job that throws is retried with a growing wait, so it must be safe to repeat.
 */
export function createJobQueue({ url, db, log }) {
    const logger = new Logger(() => (level, message) => {
        if (level === "error") log.error(withoutValues(message.split("\n")[0]));
    });
    let worker = null;

    const optionsFor = (jobs, context) => ({
        logger,
        noHandleSignals: true,
        taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload) => job.run(context, payload)])),
    });

    return {
        /** Queues a job with the transaction's commit. One with the `key` of a waiting job replaces it. */
        add: ({ name, payload = {}, key = null }, transaction) =>
            db.run(ADD_JOB, { name, payload: JSON.stringify(payload), key }, transaction),

        start(jobs, context) {
            const timetable = jobs.flatMap(({ name, schedule }) =>
                schedule ? { task: name, match: schedule } : [],
            );
            const options = { ...optionsFor(jobs, context), parsedCronItems: parseCronItems(timetable) };
            worker = startJobWorker({ url, log }, options);
        },

        /** Runs the jobs that are due, and resolves when none is left. */
        drain: (jobs, context) => runOnce({ ...optionsFor(jobs, context), connectionString: url }),

        close: () => worker?.stop(),
    };
}
