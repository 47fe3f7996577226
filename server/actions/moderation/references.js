import { whyNotJudgeReference } from "@goodturn/rules/moderation";
import { Op } from "sequelize";
import { findPage } from "../../db/paging.js";
import { notFound, refuseIf } from "../../errors.js";
import { presentHiddenReference } from "../../presenters/reports.js";
import { recordDecision } from "./recordDecision.js";

/** Reports alone never hide a reference, or a member and two friends could bury a fair one. */
export async function hideReference(context, id, { moderator, reason }, transaction) {
    const reference = await context.db.Reference.findByPk(id, { transaction });
    if (!moderator || !reference || reference.isHidden) return;
    refuseIf(whyNotJudgeReference(moderator, reference));

    await reference.update({ isHidden: true }, { transaction });
    const decision = { action: "hide_reference", moderator, reason, subjectId: reference.authorId };
    await recordDecision(context, decision, transaction);
}

export const unhideReference = (context, moderator, id) =>
    context.db.transaction(async (transaction) => {
        const lock = transaction.LOCK.NO_KEY_UPDATE;
        const reference = await context.db.Reference.findByPk(id, { lock, transaction });
        if (!reference) throw notFound("reference");
        refuseIf(whyNotJudgeReference(moderator, reference));
        if (!reference.isHidden) return;

        await reference.update({ isHidden: false }, { transaction });
        const decision = { action: "unhide_reference", moderator, subjectId: reference.authorId };
        await recordDecision(context, decision, transaction);
    });

const unlessLeaving = (association) => ({ association, where: { status: { [Op.ne]: "deleting" } } });

export const listHiddenReferences = ({ db }, page) =>
    findPage(
        db.Reference,
        { where: { isHidden: true }, include: ["author", "subject"].map(unlessLeaving) },
        page,
        presentHiddenReference,
    );
