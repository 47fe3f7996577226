import { DataTypes, Utils } from "sequelize";

/** SQL with `$named` parameters, which PostgreSQL plans once for each connection. Run it with `db.run`. */
export function statement(name, sql) {
    const parameters = [...new Set(sql.match(/(?<=\$)[a-z]\w*/gi))];
    const text = sql.replace(/\$([a-z]\w*)/gi, (_, parameter) => `$${parameters.indexOf(parameter) + 1}`);
    return { name, text, parameters };
}

const column = (table, field) => `${table}.${Utils.underscore(field)}`;

/** A select list that gives each column its model's name. */
export const columnsOf = (table, fields) =>
    fields.map((field) => `${column(table, field)} AS "${field}"`).join();

/** The same for rows that PostgreSQL turns into JSON, with instants written as JavaScript writes them. */
export const jsonColumnsOf = (table, fields, attributes) =>
    fields
        .map((field) =>
            attributes[field] === DataTypes.DATE
                ? `to_char(${column(table, field)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "${field}"`
                : columnsOf(table, [field]),
        )
        .join();

/** A subquery's one row as a JSON object. */
export const jsonRow = (select) => `(SELECT row_to_json(item) FROM (${select}) item)`;

/** A subquery's rows as a JSON array. */
export const jsonRows = (select) => `(SELECT coalesce(json_agg(item), '[]') FROM (${select}) item)`;
