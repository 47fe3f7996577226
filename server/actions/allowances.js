import { later, SECOND } from "@goodturn/rules/time";
import { allowanceValues, REFUND_USE, SPEND_USE } from "../db/queries/allowances.js";
import { Refusal } from "../errors.js";

/** The refusal for a subject at its limit, with the seconds until its oldest use leaves the window. */
export async function limitReached({ db, clock }, limit, subject, transaction) {
    const allowance = await db.Allowance.findOne({ where: { subject, name: limit.name }, transaction });
    const freeAt = later(allowance?.uses[limit.max - 1] ?? 0, limit.window);
    const retryAfter = Math.max(1, Math.ceil((freeAt - clock.now()) / SECOND));
    return new Refusal({ code: "rate_limited", message: limit.message, retryAfter });
}

/** Counts one use if the limit has room, and says whether it had. */
export async function tryToSpend({ db, clock }, limit, subject, transaction) {
    const spent = await db.run(SPEND_USE, allowanceValues(limit, subject, clock.now()), transaction);
    return spent.length > 0;
}

/** Counts one use or refuses. Inside a transaction, a later refusal takes the use back. */
export async function spendAllowance(context, limit, subject, transaction) {
    const hadRoom = await tryToSpend(context, limit, subject, transaction);
    if (!hadRoom) throw await limitReached(context, limit, subject, transaction);
}

export const refundAllowance = ({ db }, limit, subject) =>
    db.run(REFUND_USE, { subject, limitName: limit.name });
