import { whereNotBlocked } from "../../db/conditions.js";
import { notFound } from "../../errors.js";
import { hasLeft, presentCard } from "../../presenters/members.js";

export async function findVisibleMember({ db }, viewer, id) {
    const member = await db.Member.findOne({ where: { id, ...whereNotBlocked(db, viewer, '"Member".id') } });
    if (hasLeft(member)) throw notFound("member");
    return member;
}

export const readCard = async (context, viewer, id) =>
    presentCard(await findVisibleMember(context, viewer, id));
