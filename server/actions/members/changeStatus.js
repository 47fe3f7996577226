import { LIVE_STATES } from "@goodturn/rules/responses";
import { Op } from "sequelize";

/**
 * Stores a new status, with other `fields`, for a member whose row is held. A status is part of a key, so
 * changing it holds up every write that names the member. Such a write has locked a post first, and waiting
 * for those posts here keeps the two from waiting for each other.
 */
export async function changeStatus({ db }, member, fields, transaction) {
    const responses = await db.Response.findAll({
        where: { responderId: member.id, state: LIVE_STATES },
        attributes: ["postId"],
        transaction,
    });
    await db.Post.findAll({
        where: { [Op.or]: { authorId: member.id, id: responses.map(({ postId }) => postId) } },
        attributes: ["id"],
        order: ["id"],
        lock: transaction.LOCK.NO_KEY_UPDATE,
        transaction,
    });
    await member.update(fields, { transaction });
}
