import { groupBy } from "../groupBy.js";

const isChange = ({ row, changes }) => Object.entries(changes).some(([field, value]) => row[field] !== value);

/** Applies each `{row, changes}` to its instance and stores it, with one statement for all that change alike. */
export async function updateTogether(Model, updates, transaction) {
    const groups = groupBy(updates.filter(isChange), ({ changes }) => [JSON.stringify(changes)]);
    for (const alike of groups.values()) {
        await Model.update(alike[0].changes, { where: { id: alike.map(({ row }) => row.id) }, transaction });
        for (const { row, changes } of alike) row.set(changes, { raw: true });
    }
}
