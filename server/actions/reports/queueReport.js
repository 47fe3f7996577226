import { pick } from "@goodturn/rules/pick";
import { Op } from "sequelize";
import { recordNotices } from "../notices/record.js";
import { TARGETS } from "./targets.js";

/** Moderators hear once of each target that joins the queue, however many go on to report it. */
async function alertModerators(
    context,
    { id: reportId, targetType, targetId, subjectId, reason },
    transaction,
) {
    const { Member, Report } = context.db;
    if ((await Report.count({ where: { targetId, state: "open" }, transaction })) > 1) return;

    const where = { role: "moderator", status: "active", id: { [Op.ne]: subjectId } };
    const moderators = await Member.findAll({ where, attributes: ["id"], transaction });
    const notice = { kind: "report_received", details: { reportId, targetType, reason } };
    await recordNotices(
        context,
        moderators.map(({ id }) => ({ ...notice, memberId: id })),
        transaction,
    );
}

/** Puts a report before the moderators, with a copy of its target as it is now. */
export async function queueReport(context, target, fields, transaction) {
    const { subjectField, evidenceFields } = TARGETS[fields.targetType];
    const report = await context.db.Report.create(
        {
            ...fields,
            targetId: target.id,
            subjectId: target[subjectField],
            evidence: pick(target, evidenceFields),
            createdAt: context.clock.now(),
        },
        { transaction },
    );
    await alertModerators(context, report, transaction);
}
