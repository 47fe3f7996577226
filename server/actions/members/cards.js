import { isModerating } from "@goodturn/rules/moderation";
import { whereNotBlocked } from "../../db/conditions.js";
import { notFound } from "../../errors.js";
import { hasLeft, presentCard } from "../../presenters/members.js";
import { presentSubject } from "../../presenters/reports.js";

export async function findVisibleMember({ db }, viewer, id) {
    const member = await db.Member.findOne({ where: { id, ...whereNotBlocked(db, viewer, '"Member".id') } });
    if (hasLeft(member)) throw notFound("member");
    return member;
}

export async function readCard(context, viewer, id) {
    const member = await findVisibleMember(context, viewer, id);
    return isModerating(viewer) ? presentSubject(member) : presentCard(member);
}
