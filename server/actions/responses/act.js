import { whyNotAct } from "@goodturn/rules/responses";
import { acting } from "@goodturn/rules/transitions";
import { notFound, refuseIf } from "../../errors.js";
import { presentResponse } from "../../presenters/responses.js";
import { lockDeal, settleDeal } from "./deal.js";
import { findVisibleResponse } from "./read.js";

/** Locks the deal that a response belongs to, for one of its two parties. */
export async function lockResponse(context, member, id, transaction) {
    const { postId, author, responder } = await findVisibleResponse(context, member, id, transaction);
    const deal = await lockDeal(context, postId, transaction);
    const response = deal.responses.find((candidate) => candidate.id === id);
    if (!response) throw notFound("response");
    return { deal, response, author, responder };
}

/** Accepts, declines, withdraws or confirms a response. */
export const actOnResponse = (context, member, id, action) =>
    context.db.transaction(async (transaction) => {
        const { deal, response, ...parties } = await lockResponse(context, member, id, transaction);
        refuseIf(whyNotAct(action, { ...deal, member, response }));
        await settleDeal(context, deal, acting(action, deal, response, member), transaction);
        return presentResponse(response, { ...parties, post: deal.post }, deal.now);
    });
