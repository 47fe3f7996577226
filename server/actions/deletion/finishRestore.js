import { readFile } from "node:fs/promises";
import { id } from "@goodturn/rules/fields";
import * as z from "zod";
import { purgeAccounts } from "./purge.js";
import { requestDeletion } from "./request.js";

const lineSchema = z.tuple([id, z.iso.datetime()]);

async function readLedger(file) {
    const lines = (await readFile(file, "utf8")).split(/\r?\n/);
    return lines.flatMap((line, index) => {
        if (line === "") return [];
        const { success, data } = lineSchema.safeParse(line.split(","));
        if (!success) throw new Error(`Nothing changed: line ${index + 1} of ${file} is not MEMBER_ID,TIME.`);
        return { memberId: data[0], requestedAt: data[1] };
    });
}

/**
 * A backup brings back the accounts that were deleted and the sessions that were ended since it was made.
 * This repeats each deletion in the ledger, under its first date, and signs everyone out.
 */
export async function finishRestore(context, ledgerFile) {
    const { db } = context;
    const ledger = await readLedger(ledgerFile);
    const sessions = await db.Session.destroy({ where: {} });
    for (const { memberId, requestedAt } of ledger) {
        if (!(await db.Account.findByPk(memberId))) continue;
        await requestDeletion(context, memberId);
        await db.DeletionRequest.update({ requestedAt }, { where: { memberId } });
    }
    return `Sessions ended: ${sessions}. ${await purgeAccounts(context)}`;
}
