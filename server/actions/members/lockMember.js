import { signedOut } from "../../errors.js";
import { hasLeft } from "../../presenters/members.js";

/**
 * The caller's row as it stands now, held until the transaction ends, so that a suspension, block, move or
 * deletion cannot slip between a check and its write. Members are always locked before posts.
 */
export async function lockMember({ db }, { id }, transaction) {
    const member = await db.Member.findByPk(id, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
    if (hasLeft(member)) throw signedOut();
    return member;
}
