import { notAllowed } from "@goodturn/rules/refusals";
import { responseSchemaFor, whyNotRespond } from "@goodturn/rules/responses";
import { unchanged } from "@goodturn/rules/transitions";
import { parseInput, Refusal, refuseIf } from "../../errors.js";
import { createOnce } from "../createOnce.js";
import { lockMember } from "../members/lockMember.js";
import { noticeNewResponse } from "../notices/responseNotices.js";
import { addResponses, lockVisibleDeal, settleDeal } from "./deal.js";
import { readResponse } from "./read.js";

export async function respondToPost(context, member, postId, input, attempt) {
    const responseId = await createOnce(context, attempt, async (id, transaction) => {
        const responder = await lockMember(context, member, transaction);
        const deal = await lockVisibleDeal(context, responder, postId, transaction);
        const ownResponses = deal.responses.filter(({ responderId }) => responderId === responder.id);
        refuseIf(whyNotRespond(responder, deal.post, ownResponses, deal.now));
        if (deal.post.authorStatus !== "active")
            throw new Refusal(notAllowed("This post isn't taking responses."));

        const offerText = parseInput(responseSchemaFor(deal.post), input).offerText || null;
        const addition = { deal, id, responderId: responder.id, offerText };
        const [response] = await addResponses(context, [addition], transaction);
        await settleDeal(context, deal, unchanged(deal), transaction);
        await noticeNewResponse(context, response, transaction);
    });
    return readResponse(context, member, responseId);
}
