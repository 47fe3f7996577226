import { Utils } from "sequelize";

/** Gives each row its own values in one statement. The rows are `{id, ...attributes}`, all with the same ones. */
export async function updateRows(Model, rows, transaction) {
    if (rows.length === 0) return;
    const attributes = Model.getAttributes();
    const names = Object.keys(rows[0]);
    const changes = names
        .filter((name) => name !== "id")
        .map((name) => `${Utils.underscore(name)} = given."${name}"`);
    // The list of ids keeps PostgreSQL to the index, since it takes any JSON for a hundred rows.
    await Model.sequelize.query(
        `UPDATE ${Model.tableName} stored SET ${changes}
        FROM json_to_recordset($1::json) AS given (${names.map((name) => `"${name}" ${attributes[name].type}`)})
        WHERE stored.id = given.id AND stored.id = ANY ($2::uuid[])`,
        { bind: [JSON.stringify(rows), rows.map(({ id }) => id)], transaction },
    );
}
