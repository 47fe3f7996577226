const TABLES = `SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker')`;

/** A digest of every table by name, the job queue's too. Two are equal when no row has been written or removed. */
export async function storedState({ db: { sequelize } }) {
    const [tables] = await sequelize.query(TABLES);
    // Any write gives a row a new place and transaction id, which are far quicker to read than its values.
    const digests = tables.map(
        ({ name }) => `(SELECT sum(hashtid(ctid) + xmin::text::bigint) FROM ${name}) AS "${name}"`,
    );
    return sequelize.query(`SELECT ${digests.join()}`, { plain: true });
}
