const BATCH_SIZE = 10_000;

const middleOf = (axis) => `round(((min(${axis}) + max(${axis})) / 2)::numeric, 7)::float8 AS ${axis}`;

/**
 * Joins `{corners, details}` outlines to their `{id, lat, lng}` corners, of which a country has more than fit
 * in memory. Yields batches of `{details, lat, lng}`, where the point is null if no corner was given.
 */
export async function* locateOutlines({ sql, copy }, outlines, corners) {
    await sql(`
        CREATE TEMPORARY TABLE outlines (corner_ids bigint[], details json) ON COMMIT DROP;
        CREATE TEMPORARY TABLE corners (id bigint, lat float8, lng float8) ON COMMIT DROP`);
    await copy("outlines", outlines, (it) => [`{${it.corners}}`, JSON.stringify(it.details)]);
    await copy("corners", corners, ({ id, lat, lng }) => [id, lat, lng]);
    await sql(`
        CREATE INDEX ON corners (id);
        ANALYZE corners;
        DECLARE located CURSOR FOR SELECT details, middle.* FROM outlines CROSS JOIN LATERAL (
            SELECT ${middleOf("lat")}, ${middleOf("lng")} FROM corners WHERE id = ANY (corner_ids)
        ) middle`);

    let batch;
    do {
        batch = await sql(`FETCH ${BATCH_SIZE} FROM located`);
        yield batch;
    } while (batch.length === BATCH_SIZE);
    await sql("CLOSE located");
}
