import { LIVE_STATES } from "@goodturn/rules/responses";
import { leaving } from "@goodturn/rules/transitions";
import { Op } from "sequelize";
import { lockDeal, settleDeal } from "./deal.js";

const partyIs = (id) => ({ [Op.or]: { postAuthorId: id, responderId: id } });

/**
 * The member leaves each of their live responses, as author or responder: those with `otherId`, or without
 * it all of them. The caller must hold the member's row lock, so that they make no new one meanwhile.
 */
export async function endLiveResponses(context, member, { otherId }, transaction) {
    const live = await context.db.Response.findAll({
        where: { state: LIVE_STATES, [Op.and]: [member.id, otherId].filter(Boolean).map(partyIs) },
        attributes: ["id", "postId"],
        // Posts are locked in one order, so that two of these cannot wait for each other.
        order: ["postId"],
        transaction,
    });
    for (const { id, postId } of live) {
        const deal = await lockDeal(context, postId, transaction);
        const response = deal.responses.find((candidate) => candidate.id === id);
        if (!response) continue;
        await settleDeal(context, deal, leaving(deal, response, member, "member_unavailable"), transaction);
    }
}
