import { whyNotJudge } from "@goodturn/rules/moderation";
import { refuseIf } from "../../errors.js";
import { recordDecision } from "./recordDecision.js";

/** Reports alone never hide a reference, or a member and two friends could bury a fair one. */
export async function hideReference(context, id, { moderator, reason }, transaction) {
    const reference = await context.db.Reference.findByPk(id, { transaction });
    if (!moderator || !reference || reference.isHidden) return;
    refuseIf(whyNotJudge(moderator, reference.subjectId));

    await reference.update({ isHidden: true }, { transaction });
    const decision = { action: "hide_reference", moderator, reason, subjectId: reference.authorId };
    await recordDecision(context, decision, transaction);
}
