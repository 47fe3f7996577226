import { MAX_PURGE_WAIT_DAYS } from "@goodturn/rules/account";
import { DAY, earlier } from "@goodturn/rules/time";
import { DUE_DELETIONS, TAKE_TURNS } from "../../db/queries/purge.js";
import { lockAccount } from "../accounts/lockAccount.js";
import { hashOfEmail } from "../hashes.js";
import { releasePostsReportedBy } from "../moderation/hiding.js";
import { PERSONAL_DATA } from "../personalData/tables.js";
import { removeOwnerlessPhotos } from "../photos/sweep.js";
import { rememberRestrictions } from "./restrictions.js";

const STATEMENTS = Object.values(PERSONAL_DATA).flatMap(({ purge }) => purge);

const purgeAccount = (context, memberId) =>
    context.db.transaction(async (transaction) => {
        const { db } = context;
        await db.run(TAKE_TURNS, {}, transaction);
        // Halfway through, a row can name a post that has just gone. Its keys must be DEFERRABLE.
        await db.sequelize.query("SET CONSTRAINTS ALL DEFERRED", { transaction });
        const account = await lockAccount(context, memberId, transaction);
        if (account) {
            await rememberRestrictions(context, account, transaction);
            await releasePostsReportedBy(context, memberId, transaction);
            const leaver = { memberId, emailHash: hashOfEmail(context, account.email) };
            for (const statement of STATEMENTS) await db.run(statement, leaver, transaction);
            await account.destroy({ transaction });
        }
        await db.DeletionRequest.update({ state: "done" }, { where: { memberId }, transaction });
    });

/** Erases every account that is due, each in one transaction. One that fails holds up none of the others. */
export async function purgeAccounts(context) {
    const { db, clock } = context;
    const due = await db.run(DUE_DELETIONS, {
        overdueSince: earlier(clock.now(), MAX_PURGE_WAIT_DAYS * DAY),
    });
    const failures = [];
    for (const { memberId } of due)
        await purgeAccount(context, memberId).catch((error) => failures.push(error));
    await removeOwnerlessPhotos(context);
    if (failures.length > 0) throw failures[0];

    const waiting = await db.DeletionRequest.count({ where: { state: "pending" } });
    return `Accounts erased: ${due.length}. Waiting for a report to be decided: ${waiting}.`;
}
