import { pick } from "../../presenters/pick.js";
import { TARGETS } from "./targets.js";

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
    return report;
}
