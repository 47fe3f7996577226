import { STANDARD_REASONS, whyNotJudge } from "@goodturn/rules/moderation";
import { LIVE_STATES } from "@goodturn/rules/responses";
import { Op } from "sequelize";
import { findPage } from "../../db/paging.js";
import { notFound, refuseIf } from "../../errors.js";
import { hasLeft } from "../../presenters/members.js";
import { presentSubject } from "../../presenters/reports.js";
import { changeStatus } from "../members/changeStatus.js";
import { lockMembers } from "../members/lockMember.js";
import { recordDecision } from "./recordDecision.js";

/** The member whom a decision is about, held so that two moderators take turns. They may be leaving. */
export async function lockSubject(context, moderator, id, transaction) {
    refuseIf(whyNotJudge(moderator, id));
    const [subject] = await lockMembers(context, [id], transaction);
    if (!subject) throw notFound("member");
    return subject;
}

/** The member, and everyone who has a live response with them. */
async function idsConcerned({ db }, { id }, transaction) {
    const responses = await db.Response.findAll({
        where: { [Op.or]: { responderId: id, postAuthorId: id }, state: LIVE_STATES },
        attributes: ["responderId", "postAuthorId"],
        transaction,
    });
    return [...new Set([id, ...responses.flatMap((each) => [each.responderId, each.postAuthorId])])];
}

/** A member who is leaving stays "deleting", and `suspendedAt` alone says that they were suspended. */
async function changeStanding(context, subject, { status, ...fields }, transaction) {
    await changeStatus(context, subject, hasLeft(subject) ? fields : { ...fields, status }, transaction);
    context.events.send(await idsConcerned(context, subject, transaction), { type: "member" }, transaction);
}

export async function suspendMember(context, subject, { moderator, reason }, transaction) {
    if (subject.suspendedAt) return;
    const standing = { status: "suspended", suspendedAt: context.clock.now(), suspensionReason: reason };
    await changeStanding(context, subject, standing, transaction);
    await recordDecision(
        context,
        { action: "suspend", moderator, subjectId: subject.id, reason },
        transaction,
    );
}

/** For what a moderator has seen for themselves. Any open reports stay in the queue. */
export const imposeSuspension = (context, moderator, id, { reason }) =>
    context.db.transaction(async (transaction) => {
        const subject = await lockSubject(context, moderator, id, transaction);
        await suspendMember(
            context,
            subject,
            { moderator, reason: reason || STANDARD_REASONS.other },
            transaction,
        );
        return presentSubject(subject);
    });

export const liftSuspension = (context, moderator, id) =>
    context.db.transaction(async (transaction) => {
        const subject = await lockSubject(context, moderator, id, transaction);
        if (!subject.suspendedAt) return;
        const standing = { status: "active", suspendedAt: null, suspensionReason: null };
        await changeStanding(context, subject, standing, transaction);
        await recordDecision(context, { action: "reinstate", moderator, subjectId: id }, transaction);
    });

export const listSuspendedMembers = ({ db }, page) =>
    findPage(
        db.Member,
        { where: { suspendedAt: { [Op.ne]: null } }, newestBy: "suspendedAt" },
        page,
        presentSubject,
    );
