import { hasReceivedSwap } from "@goodturn/rules/exchanges";
import { presentExchange } from "../../presenters/exchanges.js";
import { lockMember } from "../members/lockMember.js";
import { recordNotices } from "../notices/record.js";
import { lockResponse } from "../responses/act.js";
import { findVisibleResponse } from "../responses/read.js";
import { findOwnEntries } from "./entries.js";
import { findMetSwaps } from "./metSwaps.js";

export const otherPartyId = ({ member, response }) =>
    member.id === response.responderId ? response.postAuthorId : response.responderId;

/** All that the two parties have settled about a response, from the member's side. */
async function gatherExchange(context, { member, post, response }) {
    const { Handover, Reference, Valuation } = context.db;
    const where = { responseId: response.id };
    const [entries, handover, valuation, references] = await Promise.all([
        findOwnEntries(context, member, response.id),
        Handover.findOne({ where }),
        Valuation.findOne({ where }),
        Reference.findAll({ where }),
    ]);
    const received =
        hasReceivedSwap(member, post, response) && entries.find(({ direction }) => direction === "received");
    const metSwaps = received ? await findMetSwaps(context, member, received) : [];
    return presentExchange(
        { entries, handover, valuation, references, metSwaps },
        member,
        context.clock.now(),
    );
}

export async function readExchange(context, member, responseId) {
    const response = await findVisibleResponse(context, member, responseId);
    return gatherExchange(context, { member, post: response.post, response });
}

/** Runs `change(scene, transaction)` under the post's lock. The scene is the deal, with `member` and `response`. */
export async function changeExchange(context, caller, id, change) {
    const changed = await context.db.transaction(async (transaction) => {
        const member = await lockMember(context, caller, transaction);
        const { deal, response } = await lockResponse(context, member, id, transaction);
        const scene = { ...deal, member, response };
        await change(scene, transaction);
        context.events.send(
            [response.postAuthorId, response.responderId],
            { type: "exchange", id },
            transaction,
        );
        return scene;
    });
    return gatherExchange(context, changed);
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
