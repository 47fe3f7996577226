// A process shows that it is alive by holding a lock on a name. PostgreSQL lets go of it with the connection.

export const STAY_PRESENT = "SELECT pg_advisory_lock(hashtextextended($1, 0))";

/** `$1` is the asker's own name, whose lock it could always take again. */
const isGone = (name) => `${name} <> $1 AND pg_try_advisory_xact_lock(hashtextextended(${name}, 0))`;

export const ADD_SENDER = "INSERT INTO event_senders VALUES ($1) ON CONFLICT DO NOTHING";

export const REMOVE_SENDER = "DELETE FROM event_senders WHERE origin = $1";

export const REMOVE_DEAD_SENDERS = `DELETE FROM event_senders WHERE ${isGone("origin")}`;

// A new worker can take its first job a moment before it takes its lock.
export const FREE_ABANDONED_JOBS = `
    WITH holders AS MATERIALIZED (
        SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE locked_at < now() - interval '3 seconds'
    )
    SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by]) FROM holders WHERE ${isGone("locked_by")}`;

// Queuing a running job's key again uses up that job's attempts. Unless it then succeeds, its row would stay for good.
export const REMOVE_SPENT_JOBS = `
    SELECT graphile_worker.complete_jobs(ARRAY[id]) FROM graphile_worker.jobs
    WHERE attempts >= max_attempts AND locked_at IS NULL`;
