import { STANDARD_REASONS, whyNotDecide } from "@goodturn/rules/moderation";
import { notFound, refuseIf } from "../../errors.js";
import { presentReport } from "../../presenters/reports.js";
import { lockTarget, TARGETS } from "../reports/targets.js";
import { closeReports } from "./closeReports.js";
import { recordDecision } from "./recordDecision.js";
import { lockSubject, suspendMember } from "./suspension.js";

const hide = (context, { report, verdict }, transaction) =>
    TARGETS[report.targetType].hide(context, report.targetId, verdict, transaction);

async function suspend(context, scene, transaction) {
    await suspendMember(context, scene.subject, scene.verdict, transaction);
    // The reports that hid it have been upheld, so it stays hidden when the suspension is lifted.
    if (scene.target?.isHidden) await hide(context, scene, transaction);
}

async function dismiss(context, { report, verdict: { moderator } }, transaction) {
    const { targetType, targetId, subjectId, post } = report;
    await recordDecision(context, { action: "dismiss", moderator, subjectId, postId: post?.id }, transaction);
    await TARGETS[targetType].liftAutoHide?.(context, targetId, { moderator }, transaction);
}

const DECISIONS = {
    hide: { carryOut: hide, state: "actioned" },
    suspend: { carryOut: suspend, state: "actioned" },
    dismiss: { carryOut: dismiss, state: "dismissed" },
};

/** Decides a report, and with it every open report on the same target. */
export const decideReport = (context, moderator, id, { action, reason }) =>
    context.db.transaction(async (transaction) => {
        const report = await context.db.Report.findByPk(id, { include: "post", transaction });
        if (!report) throw notFound("report");
        const subject = await lockSubject(context, moderator, report.subjectId, transaction);
        const target = await lockTarget(context, report, transaction);
        refuseIf(whyNotDecide(action, await report.reload({ transaction })));

        const { carryOut, state } = DECISIONS[action];
        const verdict = { moderator, reason: reason || STANDARD_REASONS[report.reason] };
        await carryOut(context, { report, subject, target, verdict }, transaction);
        await closeReports(context, report.targetId, state, transaction);
        return presentReport(await report.reload({ transaction }));
    });
