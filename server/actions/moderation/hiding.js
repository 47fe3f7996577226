import { whyNotJudge } from "@goodturn/rules/moderation";
import { Op } from "sequelize";
import { findPage } from "../../db/paging.js";
import { refuseIf } from "../../errors.js";
import { presentHiddenPost } from "../../presenters/reports.js";
import { announcePost, lockDeal } from "../responses/deal.js";
import { lapseRingsOfPosts } from "../rings/follow.js";
import { closeReports } from "./closeReports.js";
import { recordDecision } from "./recordDecision.js";

const HIDDEN_BY = { auto_hide: "reports", hide: "moderator", unhide: null };

async function changeHiding(context, deal, decision, transaction) {
    const { post, now } = deal;
    const hiddenBy = HIDDEN_BY[decision.action];
    const isHidden = hiddenBy !== null;
    await post.update({ isHidden, hiddenBy, hiddenAt: isHidden ? now : null }, { transaction });
    if (isHidden) await lapseRingsOfPosts(context, [post], transaction);
    announcePost(context, deal, isHidden ? "hidden" : "unhidden", transaction);
    await recordDecision(context, { ...decision, subjectId: post.authorId, postId: post.id }, transaction);
}

/** With no moderator it is the reports that hide it, until one of them is dismissed. */
export async function hidePost(context, id, { moderator, reason }, transaction) {
    const deal = await lockDeal(context, id, transaction);
    const action = moderator ? "hide" : "auto_hide";
    if ([HIDDEN_BY.hide, HIDDEN_BY[action]].includes(deal.post.hiddenBy)) return;
    await changeHiding(context, deal, { action, moderator, reason }, transaction);
}

export async function liftAutoHide(context, id, { moderator }, transaction) {
    const deal = await lockDeal(context, id, transaction);
    if (deal.post.hiddenBy !== HIDDEN_BY.auto_hide) return;
    await changeHiding(context, deal, { action: "unhide", moderator }, transaction);
}

/** A leaver's reports go with them. A post that no other report holds in the queue would stay hidden for good. */
export async function releasePostsReportedBy(context, reporterId, transaction) {
    const { Report } = context.db;
    const where = { reporterId, targetType: "post", state: "open" };
    for (const { targetId } of await Report.findAll({ where, order: ["targetId"], transaction })) {
        const isLast = (await Report.count({ where: { targetId, state: "open" }, transaction })) === 1;
        if (isLast) await liftAutoHide(context, targetId, {}, transaction);
    }
}

export const unhidePost = (context, moderator, id) =>
    context.db.transaction(async (transaction) => {
        const deal = await lockDeal(context, id, transaction);
        refuseIf(whyNotJudge(moderator, deal.post.authorId));
        if (!deal.post.isHidden) return;
        // Left open, the reports that hid it would hide it again with the next one.
        if (deal.post.hiddenBy === HIDDEN_BY.auto_hide)
            await closeReports(context, id, "dismissed", transaction);
        await changeHiding(context, deal, { action: "unhide", moderator }, transaction);
    });

export const listHiddenPosts = ({ db, clock }, page) =>
    findPage(
        db.Post,
        {
            where: { hiddenAt: { [Op.ne]: null }, isDeleted: false, authorStatus: { [Op.ne]: "deleting" } },
            include: "author",
            newestBy: "hiddenAt",
        },
        page,
        (post) => presentHiddenPost(post, clock.now()),
    );
