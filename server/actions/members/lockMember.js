import { signedOut } from "../../errors.js";
import { hasLeft } from "../../presenters/members.js";

/**
 * Members' rows as they stand now, held until the transaction ends, so that a suspension, block, move or
 * deletion cannot slip between a check and its write. Members are locked in id order, and always before posts.
 */
export const lockMembers = ({ db }, ids, transaction) =>
    db.Member.findAll({
        where: { id: ids },
        order: ["id"],
        lock: transaction.LOCK.NO_KEY_UPDATE,
        transaction,
    });

/** The caller's own row, held likewise. */
export async function lockMember(context, { id }, transaction) {
    const [member] = await lockMembers(context, [id], transaction);
    if (hasLeft(member)) throw signedOut();
    return member;
}
