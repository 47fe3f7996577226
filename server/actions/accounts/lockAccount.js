import { ACCOUNT_DELETING } from "@goodturn/rules/account";
import { Refusal, signedOut } from "../../errors.js";

export const lockAccount = ({ db }, id, transaction) =>
    db.Account.findByPk(id, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });

/** Holds an account that is staying, so that no session, passkey or profile slips in beside its deletion. */
export async function lockStayingAccount(context, id, transaction) {
    if (!(await lockAccount(context, id, transaction))) throw signedOut();
    const request = await context.db.DeletionRequest.findOne({ where: { memberId: id }, transaction });
    if (request) throw new Refusal(ACCOUNT_DELETING);
}
