import { whyConfirmDeletion, whyNotClose, whyNotManage, whyNotReopen } from "@goodturn/rules/postLife";
import { closing, deleting, reopening } from "@goodturn/rules/transitions";
import { refuseIf } from "../../errors.js";
import { announcePost, lockVisibleDeal, settleDeal } from "../responses/deal.js";
import { readPost } from "./read.js";

const STEPS = {
    close: { whyNot: whyNotClose, outcomeOf: closing },
    reopen: { whyNot: whyNotReopen, outcomeOf: reopening },
};

export async function actOnPost(context, member, id, action) {
    const { whyNot, outcomeOf } = STEPS[action];
    await context.db.transaction(async (transaction) => {
        const deal = await lockVisibleDeal(context, member, id, transaction);
        refuseIf(whyNot(member, deal.post, deal.now));
        await settleDeal(context, deal, outcomeOf(deal), transaction);
    });
    return readPost(context, member, id);
}

// The row stays, so that its chats can still say what they were about.
const AS_DELETED = { isDeleted: true, description: "", pickupNote: null, photoUrls: [], searchTerms: "" };

export const deletePost = (context, member, id, { confirm }) =>
    context.db.transaction(async (transaction) => {
        const deal = await lockVisibleDeal(context, member, id, transaction);
        refuseIf(whyNotManage(member, deal.post));
        if (!confirm) refuseIf(whyConfirmDeletion(deal.post));

        await settleDeal(context, deal, deleting(deal), transaction);
        await deal.post.update(AS_DELETED, { transaction });
        announcePost(context, deal, "deleted", transaction);
    });
