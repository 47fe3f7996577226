import { EXPORTS_A_DAY } from "@goodturn/rules/account";
import { spendAllowance } from "../allowances.js";
import { PERSONAL_DATA } from "./tables.js";

export async function gatherOwnData(context, member) {
    await spendAllowance(context, EXPORTS_A_DAY, member.id);
    const data = { exportedAt: context.clock.now() };
    // One at a time, so that a download holds one connection and not the whole pool.
    for (const { read } of Object.values(PERSONAL_DATA)) Object.assign(data, await read?.(context, member));
    return data;
}
