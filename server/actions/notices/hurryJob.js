/**
 * Starts a scheduled job early. It is queued after the commit so that requests never wait on one another
 * for the job's row. If that fails, the job's next tick finds the same work.
 */
export function hurryJob({ jobs, log }, name, transaction) {
    transaction.afterCommit(() =>
        jobs.add({ name, key: name }).catch((err) => log.warn({ err }, "A job waits for its next tick")),
    );
}
