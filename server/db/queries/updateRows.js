import { Utils } from "sequelize";

/** Gives each row its own values in one statement. The rows are `{id, ...attributes}`, all with the same ones. */
export function updateRows(Model, rows, transaction) {
    const attributes = Model.getAttributes();
    const names = Object.keys(rows[0]);
    const changes = names
        .filter((name) => name !== "id")
        .map((name) => `${Utils.underscore(name)} = given."${name}"`);
    return Model.sequelize.query(
        `UPDATE ${Model.tableName} stored SET ${changes}
        FROM json_to_recordset($1::json) AS given (${names.map((name) => `"${name}" ${attributes[name].type}`)})
        WHERE stored.id = given.id`,
        { bind: [JSON.stringify(rows)], transaction },
    );
}
