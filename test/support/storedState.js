/** A digest of every table by name, and of the job queue. Two are equal when nothing stored has changed. */
export async function storedState({ db: { sequelize } }) {
    const [tables] = await sequelize.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    const digests = [...tables.map(({ tablename }) => tablename), "graphile_worker.jobs"].map(
        (table) => `(SELECT sum(hashtextextended(stored::text, 0)) FROM ${table} stored) AS "${table}"`,
    );
    return sequelize.query(`SELECT ${digests.join()}`, { plain: true });
}
