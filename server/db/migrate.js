import { pathToFileURL } from "node:url";
import { Logger, runMigrations } from "graphile-worker";
import { Umzug } from "umzug";

/** Keeps the list of applied migrations inside their transaction, which umzug's own storage cannot. */
const ledger = {
    async executed({ context: { sql } }) {
        await sql("CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)");
        const [rows] = await sql("SELECT name FROM migrations");
        return rows.map(({ name }) => name);
    },
    logMigration: ({ name, context: { sql } }) => sql("INSERT INTO migrations VALUES ($1)", [name]),
    unlogMigration: ({ name, context: { sql } }) => sql("DELETE FROM migrations WHERE name = $1", [name]),
};

/** Applies all pending migrations or none. Processes that start together take turns. */
export const migrate = (sequelize, url) =>
    sequelize.transaction(async (transaction) => {
        const sql = (text, bind) => sequelize.query(text, { bind, transaction });
        await sql("SELECT pg_advisory_xact_lock(hashtext('goodturn migrations'))");
        await runMigrations({ connectionString: url, logger: new Logger(() => () => {}) });

        await new Umzug({
            migrations: {
                glob: ["migrations/*.js", { cwd: import.meta.dirname }],
                resolve: ({ name, path, context }) => ({
                    name,
                    up: async () => (await import(pathToFileURL(path))).up(context),
                }),
            },
            context: { sql },
            storage: ledger,
        }).up();
    });
