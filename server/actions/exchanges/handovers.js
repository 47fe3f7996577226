import { PAGE_SIZE } from "@goodturn/rules/fields";
import {
    HANDOVER_LENGTH,
    handoverSchemaFor,
    reminderTimeOf,
    whyNotArrange,
    whyNotCancelHandover,
    whyNotConfirmHandover,
    whyNotRelease,
} from "@goodturn/rules/handovers";
import { earlier } from "@goodturn/rules/time";
import { leaving } from "@goodturn/rules/transitions";
import { Op } from "sequelize";
import { AGREED_HANDOVERS } from "../../db/queries/exchanges.js";
import { notFound, parseInput, refuseIf } from "../../errors.js";
import { handoverCalendar } from "../../presenters/files/handoverCalendar.js";
import { sweepForNotices } from "../notices/sweep.js";
import { settleDeal } from "../responses/deal.js";
import { findVisibleResponse } from "../responses/read.js";
import { changeExchange, noticeToOtherParty, tellOtherParty } from "./exchange.js";
import { findProposalToConfirm, replaceProposal } from "./proposals.js";

const findHandover = ({ db }, responseId, transaction) =>
    db.Handover.findOne({ where: { responseId }, transaction });

const noticeOf = (kind, { id, startsAt }) => ({ kind, details: { handoverId: id, startsAt }, onceKey: id });

export const proposeHandover = (context, member, responseId, input) =>
    changeExchange(context, member, responseId, async (scene, transaction) => {
        refuseIf(whyNotArrange(scene));
        const { startsAt, place } = parseInput(handoverSchemaFor(scene.post, scene.now), input);
        const terms = { startsAt: new Date(startsAt), place };
        const handover = await replaceProposal(context, context.db.Handover, scene, terms, transaction);
        if (handover)
            await tellOtherParty(context, scene, noticeOf("handover_proposed", handover), transaction);
    });

export const confirmHandover = (context, member, responseId, { proposalId }) =>
    changeExchange(context, member, responseId, async (scene, transaction) => {
        const handover = await findProposalToConfirm(context.db.Handover, scene, proposalId, transaction);
        if (handover.confirmedAt) return;
        refuseIf(whyNotConfirmHandover(scene, handover));
        const remindAt = reminderTimeOf(handover, scene.now);
        await handover.update({ confirmedAt: scene.now, remindAt }, { transaction });
        await tellOtherParty(context, scene, noticeOf("handover_confirmed", handover), transaction);
    });

export const cancelHandover = (context, member, responseId) =>
    changeExchange(context, member, responseId, async (scene, transaction) => {
        refuseIf(whyNotCancelHandover(scene));
        const handover = await findHandover(context, responseId, transaction);
        if (!handover) return;
        await handover.destroy({ transaction });
        await tellOtherParty(context, scene, noticeOf("handover_cancelled", handover), transaction);
    });

export const releaseNoShow = (context, member, responseId) =>
    changeExchange(context, member, responseId, async (scene, transaction) => {
        refuseIf(whyNotRelease(scene, await findHandover(context, responseId, transaction)));
        await settleDeal(context, scene, leaving(scene, scene.response, member, "no_show"), transaction);
    });

/** The coming handovers that the member has proposed or confirmed, soonest first. */
export async function listAgreedHandovers({ db, clock }, member) {
    const since = earlier(clock.now(), HANDOVER_LENGTH);
    const items = await db.run(AGREED_HANDOVERS, { memberId: member.id, since, limit: PAGE_SIZE.max });
    return { items, nextCursor: null };
}

export async function exportHandover(context, member, responseId) {
    const response = await findVisibleResponse(context, member, responseId);
    const handover = await findHandover(context, responseId);
    if (!handover?.confirmedAt || response.state !== "accepted") throw notFound("handover");
    return handoverCalendar({ handover, response, member, serverUrl: context.settings.PUBLIC_URL });
}

export function remindOfHandovers(context) {
    const sweep = { name: "handovers", until: context.clock.now() };
    return sweepForNotices(context, sweep, async ({ from, until }, transaction) => {
        const handovers = await context.db.Handover.findAll({
            where: { remindAt: { [Op.gt]: from, [Op.lte]: until }, startsAt: { [Op.gt]: until } },
            include: { association: "response", where: { state: "accepted" } },
            transaction,
        });
        return handovers.flatMap((handover) => {
            const { response } = handover;
            return [response.postAuthorId, response.responderId].map((id) =>
                noticeToOtherParty({ member: { id }, response }, noticeOf("handover_soon", handover)),
            );
        });
    });
}
