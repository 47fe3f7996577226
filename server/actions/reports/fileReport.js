import { countsTowardsHiding, REPORTERS_TO_HIDE, REPORTS_A_DAY, whyNotReport } from "@goodturn/rules/reports";
import { notFound, refuseIf } from "../../errors.js";
import { presentReport } from "../../presenters/reports.js";
import { spendAllowance } from "../allowances.js";
import { createOnce } from "../createOnce.js";
import { copyMessages } from "./attachedMessages.js";
import { queueReport } from "./queueReport.js";
import { lockTarget, TARGETS } from "./targets.js";

const findLatestReport = ({ db }, reporter, { targetType, targetId }, transaction) =>
    db.Report.findOne({
        where: { reporterId: reporter.id, targetType, targetId },
        order: [["decidedAt", "DESC NULLS FIRST"]],
        transaction,
    });

/** Someone who is still being pestered can add to their open report, and each addition counts as a report. */
async function addEvidence(context, report, messages, transaction) {
    const unseen = messages.filter(({ id }) => !report.messages.some((kept) => kept.id === id));
    if (unseen.length === 0) return;
    await spendAllowance(context, REPORTS_A_DAY, report.reporterId, transaction);
    await report.update({ messages: [...report.messages, ...unseen] }, { transaction });
}

async function hideIfReportedEnough(context, { targetType, targetId }, transaction) {
    const where = { targetId, state: "open", isCounted: true };
    if ((await context.db.Report.count({ where, transaction })) < REPORTERS_TO_HIDE) return;
    await TARGETS[targetType].hide?.(context, targetId, {}, transaction);
}

/** A repeated report returns the first. */
export async function fileReport(context, reporter, input, attempt) {
    const { targetType, reason, note, messageIds } = input;
    const { subjectField, refuseUnseen, isSettledBy } = TARGETS[targetType];
    refuseIf(whyNotReport(reporter, input));

    const reportId = await createOnce(context, attempt, async (id, transaction) => {
        const target = await lockTarget(context, input, transaction);
        if (!target) throw notFound(targetType);
        const earlier = await findLatestReport(context, reporter, input, transaction);
        const isRepeat = earlier && (earlier.state === "open" || isSettledBy(earlier, target));
        // The reporter's own first report may be why they can no longer see it.
        if (!isRepeat) await refuseUnseen(context, reporter, target, transaction);

        const messages = await copyMessages(context, reporter, target[subjectField], messageIds, transaction);
        if (isRepeat) {
            await addEvidence(context, earlier, messages, transaction);
            return earlier.id;
        }

        await spendAllowance(context, REPORTS_A_DAY, reporter.id, transaction);
        const isCounted = countsTowardsHiding(reporter, target[subjectField]);
        const fields = {
            id,
            reporterId: reporter.id,
            targetType,
            reason,
            note: note || null,
            messages,
            isCounted,
        };
        await queueReport(context, target, fields, transaction);
        await hideIfReportedEnough(context, input, transaction);
    });
    const report = await context.db.Report.findByPk(reportId);
    // A retry can come after the report has been purged with its subject.
    if (!report) throw notFound(targetType);
    return presentReport(report);
}
