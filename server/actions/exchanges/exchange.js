import { presentExchange } from "../../presenters/exchanges.js";
import { lockMember } from "../members/lockMember.js";
import { recordNotices } from "../notices/record.js";
import { lockResponse } from "../responses/act.js";
import { findVisibleResponse } from "../responses/read.js";
import { findOwnEntries } from "./entries.js";

export const otherPartyId = ({ member, response }) =>
    member.id === response.responderId ? response.postAuthorId : response.responderId;

/** All that the two parties have settled about a response, from the member's side. */
async function gatherExchange(context, member, responseId) {
    const { Handover, Reference, Valuation } = context.db;
    const where = { responseId };
    const [entries, handover, valuation, references] = await Promise.all([
        findOwnEntries(context, member, responseId),
        Handover.findOne({ where }),
        Valuation.findOne({ where }),
        Reference.findAll({ where }),
    ]);
    return presentExchange({ entries, handover, valuation, references }, member, context.clock.now());
}

export async function readExchange(context, member, responseId) {
    await findVisibleResponse(context, member, responseId);
    return gatherExchange(context, member, responseId);
}

/** Runs `change(scene, transaction)` under the post's lock. The scene is the deal, with `member` and `response`. */
export async function changeExchange(context, caller, id, change) {
    await context.db.transaction(async (transaction) => {
        const member = await lockMember(context, caller, transaction);
        const { deal, response } = await lockResponse(context, member, id, transaction);
        await change({ ...deal, member, response }, transaction);
        context.events.send(
            [response.postAuthorId, response.responderId],
            { type: "exchange", id },
            transaction,
        );
    });
    return gatherExchange(context, caller, id);
}

export const noticeToOtherParty = (scene, notice) => ({
    ...notice,
    memberId: otherPartyId(scene),
    actorId: scene.member.id,
    postId: scene.response.postId,
    responseId: scene.response.id,
});

export const tellOtherParty = (context, scene, notice, transaction) =>
    recordNotices(context, [noticeToOtherParty(scene, notice)], transaction);
