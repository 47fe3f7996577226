import pg from "pg";

export const POSTGRES_URL =
    process.env.DATABASE_URL || "postgres://postgres:postgres@127.0.0.1:5432/postgres";

const EXAMPLE = "postgres://USER:PASSWORD@HOST:5432/postgres";

function adviceFor({ code, message }, { host, port, user, database }) {
    const server = `PostgreSQL at ${host}:${port}`;
    // A missing password fails inside the driver's SASL exchange, with no code.
    if (code?.startsWith("28") || message.startsWith("SASL")) {
        return `${server} refused the login of "${user}". Set DATABASE_URL to ${EXAMPLE}.`;
    }
    if (code === "3D000") {
        return `${server} has no database "${database}". End DATABASE_URL with one that exists, such as /postgres.`;
    }
    if (code === "53300") return `${server} has no connection free. Raise its max_connections.`;
    return `${server} can't be reached. Start it, or set DATABASE_URL to ${EXAMPLE}.`;
}

async function onServer(work) {
    if (!/^postgres(ql)?:$/.test(URL.parse(POSTGRES_URL)?.protocol)) {
        throw new Error(`DATABASE_URL is not a PostgreSQL address. Set it to ${EXAMPLE}.`);
    }
    const client = new pg.Client({ connectionString: POSTGRES_URL, connectionTimeoutMillis: 10_000 });
    await client.connect().catch((cause) => {
        throw new Error(adviceFor(cause, client), { cause });
    });
    try {
        return await work(client);
    } finally {
        await client.end();
    }
}

async function createDatabase(client, name) {
    try {
        await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
    } catch (error) {
        if (error.code !== "42501") throw error;
        const role = pg.escapeIdentifier(client.user);
        throw new Error(
            `${role} may not create databases. Run ALTER ROLE ${role} CREATEDB, or set DATABASE_URL to a user who may.`,
        );
    }
}

/** Creates a database on the PostgreSQL server at DATABASE_URL, unless it exists, and returns its address. */
export async function ensureDatabase(name) {
    await onServer(async (client) => {
        const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
        if (rowCount > 0) return;
        await createDatabase(client, name);
    });
    return Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
}

// WITH (FORCE) would refuse an ordinary user whenever autovacuum is at work there. A plain DROP ends that itself.
export const dropDatabase = (name) =>
    onServer(async (client) => {
        await client.query(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user",
            [name],
        );
        await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
    });
