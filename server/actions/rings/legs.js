import { wrongState } from "@goodturn/rules/refusals";
import { whyNotAct, whyNotRespond } from "@goodturn/rules/responses";
import { seatAfter } from "@goodturn/rules/rings";
import { accepting } from "@goodturn/rules/transitions";
import { refuseIf } from "../../errors.js";
import { addResponse, lockDeal, settleDeal } from "../responses/deal.js";

export const RING_IMPOSSIBLE = wrongState("This ring is no longer possible.");

/** Holds the seats' members and then their posts, each in id order, and returns both by id. */
export async function lockSeats(context, seats, transaction) {
    const members = await context.db.Member.findAll({
        where: { id: seats.map(({ memberId }) => memberId) },
        order: ["id"],
        lock: transaction.LOCK.NO_KEY_UPDATE,
        transaction,
    });
    const deals = new Map();
    for (const postId of seats.map((seat) => seat.postId).sort()) {
        deals.set(postId, await lockDeal(context, postId, transaction));
    }
    return { deals, members: new Map(members.map((member) => [member.id, member])) };
}

/** A leg is the giver's response to the receiver's post. One that is already pending there serves as it. */
export function legsOf(seats, { members, deals }) {
    return seats.map(({ memberId, gives, place }) => {
        const deal = deals.get(seatAfter(seats, place).postId);
        const earlier = deal.responses.filter(({ responderId }) => responderId === memberId);
        const pending = earlier.find(({ state }) => state === "pending");
        // The reason may concern two other members, so it is not passed on.
        refuseIf(
            !pending && whyNotRespond(members.get(memberId), deal.post, earlier, deal.now) && RING_IMPOSSIBLE,
        );
        return { deal, pending, giverId: memberId, receiver: members.get(deal.post.authorId), gives };
    });
}

export async function acceptLegs(context, ring, locked, transaction) {
    for (const { deal, pending, giverId, receiver, gives } of legsOf(ring.seats, locked)) {
        const terms = { ringId: ring.id, offerText: gives };
        const response = pending
            ? await pending.update(terms, { transaction })
            : await addResponse(context, deal, { ...terms, responderId: giverId }, transaction);
        refuseIf(whyNotAct("accept", { ...deal, member: receiver, response }));
        await settleDeal(context, deal, accepting(deal, response), transaction);
    }
}
