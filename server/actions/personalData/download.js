import { EXPORTS_A_DAY } from "@goodturn/rules/account";
import { spendAllowance } from "../allowances.js";
import { readFile } from "../photos/files.js";
import { PERSONAL_DATA } from "./tables.js";

export async function gatherOwnData(context, member) {
    await spendAllowance(context, EXPORTS_A_DAY, member.id);
    const data = { exportedAt: context.clock.now() };
    // One at a time, so that a download holds one connection and not the whole pool.
    for (const { read } of Object.values(PERSONAL_DATA)) Object.assign(data, await read?.(context, member));
    return data;
}

export const asReadableJson = (data) => JSON.stringify(data, null, 2);

/** That data, then each photo that it lists. A photo is read only when its turn comes. */
export async function* filesOf(context, data) {
    yield { name: "data.json", input: asReadableJson(data), lastModified: data.exportedAt };
    for (const { id, createdAt } of data.photos) {
        const jpeg = await readFile(context, id, "full");
        if (jpeg) yield { name: `photos/${id}.jpg`, input: jpeg, lastModified: createdAt };
    }
}
