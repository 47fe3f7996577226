import { Op } from "sequelize";
import { invalid } from "../errors.js";

const CURSOR = /^(\d{1,14})_([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

export const badCursor = () => invalid({ cursor: "Use the nextCursor of the page before." });

export const cursorAt = (time, id) => `${time.getTime()}_${id}`;

export function readCursor(cursor) {
    const match = CURSOR.exec(cursor);
    if (!match) throw badCursor();
    return { time: new Date(Number(match[1])), id: match[2] };
}

const olderThan = ({ time, id }, field) => ({
    [field]: { [Op.lte]: time },
    [Op.or]: [{ [field]: { [Op.lt]: time } }, { id: { [Op.lt]: id } }],
});

/** The first `limit` rows, with a cursor if more were found. */
export const pageOf = (rows, limit, cursorOf) => ({
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? cursorOf(rows[limit - 1]) : null,
});

/** One page of a model's rows, newest first, as `{items, nextCursor}`. */
export async function findPage(
    Model,
    { where, newestBy = "createdAt", ...options },
    { cursor, limit },
    present = (row) => row,
) {
    const rows = await Model.findAll({
        ...options,
        where: cursor ? { [Op.and]: [where, olderThan(readCursor(cursor), newestBy)] } : where,
        order: [
            [newestBy, "DESC"],
            ["id", "DESC"],
        ],
        limit: limit + 1,
    });
    const { items, nextCursor } = pageOf(rows, limit, (last) => cursorAt(last[newestBy], last.id));
    return { items: items.map((row) => present(row)), nextCursor };
}
