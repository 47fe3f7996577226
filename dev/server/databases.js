import pg from "pg";

export const POSTGRES_URL =
    process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432/postgres";

async function onServer(work) {
    const client = new pg.Client({ connectionString: POSTGRES_URL, connectionTimeoutMillis: 10_000 });
    await client.connect();
    try {
        return await work(client);
    } finally {
        await client.end();
    }
}

/** Creates a database on the PostgreSQL server at DATABASE_URL, unless it exists, and returns its address. */
export async function ensureDatabase(name) {
    await onServer(async (client) => {
        const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
        if (rowCount > 0) return;
        await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
    });
    return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
}

export const dropDatabase = (name) =>
    onServer((client) => client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`));
