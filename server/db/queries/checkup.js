import { statement } from "../statement.js";

export const DATABASE_STATE = statement(
    "database-state",
    `SELECT split_part(current_setting('server_version'), ' ', 1) AS version,
        current_setting('server_encoding') AS encoding,
        current_setting('fsync') = 'on' AND current_setting('synchronous_commit') <> 'off' AS "isDurable"`,
);

export const JOB_STATE = statement(
    "job-state",
    `SELECT count(*) FILTER (WHERE locked_at IS NULL AND run_at < now() - interval '10 minutes')::int AS overdue,
        string_agg(DISTINCT task_identifier, ', ') FILTER (WHERE attempts > 3) AS failing,
        EXISTS (
            SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = $workerName
        ) AS "hasWorker"
    FROM graphile_worker.jobs WHERE attempts < max_attempts`,
);

/** A member's country is that of the nearest town. A postcode whose file named no country counts if it is near. */
export const COUNTRIES_WITHOUT_POSTCODES = statement(
    "countries-without-postcodes",
    `WITH areas AS (
        SELECT left(geohash, 3) AS zone, count(*) AS members, point(avg(lng), avg(lat)) AS centre
        FROM members GROUP BY left(geohash, 3), left(geohash, 5)
    ), countries AS (
        SELECT country, sum(members)::int AS members, array_agg(DISTINCT zone::text) || country AS zones
        FROM areas CROSS JOIN LATERAL (
            SELECT country FROM towns ORDER BY point(lng, lat) <-> centre LIMIT 1
        ) nearest
        GROUP BY country
    )
    SELECT country, members FROM countries
    WHERE NOT EXISTS (SELECT FROM postcodes WHERE zone = ANY (zones) AND zone || key <> ALL ($districts::text[]))
    ORDER BY members DESC, country`,
);
