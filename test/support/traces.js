import { readdir } from "node:fs/promises";

export async function tableNames({ db }, schemas = ["public"]) {
    const [rows] = await db.sequelize.query(
        "SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables WHERE schemaname = ANY ($1)",
        { bind: [schemas] },
    );
    return rows.map(({ name }) => name).sort();
}

/** The tables, the job queue's among them, where any column of any row holds one of these texts. */
export async function tablesHolding(server, texts) {
    const searches = (await tableNames(server, ["public", "graphile_worker"])).map(
        (table) => `SELECT '${table}' AS name WHERE EXISTS (
            SELECT FROM ${table} stored, unnest($1::text[]) sought WHERE strpos(lower(stored::text), lower(sought)) > 0)`,
    );
    const [rows] = await server.db.sequelize.query(searches.join(" UNION ALL "), { bind: [texts] });
    return rows.map(({ name }) => name).sort();
}

export async function photoFilesOf(server, photoIds) {
    const files = await readdir(server.context.settings.PHOTO_STORE, { recursive: true });
    return files.filter((file) => photoIds.some((id) => file.includes(id)));
}
