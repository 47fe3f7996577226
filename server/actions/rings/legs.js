import { wrongState } from "@goodturn/rules/refusals";
import { whyNotAct, whyNotRespond } from "@goodturn/rules/responses";
import { seatAfter } from "@goodturn/rules/rings";
import { accepting } from "@goodturn/rules/transitions";
import { refuseIf } from "../../errors.js";
import { lockMembers } from "../members/lockMember.js";
import { addResponses, lockDeals, settleDeals } from "../responses/deal.js";

export const RING_IMPOSSIBLE = wrongState("This ring is no longer possible.");

const byId = (records, idOf) => new Map(records.map((record) => [idOf(record), record]));

/** Holds the seats' members and then their posts, and returns both by id. */
export async function lockSeats(context, seats, transaction) {
    const idsOf = (field) => seats.map((seat) => seat[field]);
    const members = await lockMembers(context, idsOf("memberId"), transaction);
    const deals = await lockDeals(context, idsOf("postId"), transaction);
    return { members: byId(members, ({ id }) => id), deals: byId(deals, ({ post }) => post.id) };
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

/** Gives every leg a pending response on the ring's terms. */
async function offerLegs(context, ring, locked, transaction) {
    const additions = [];
    for (const { deal, pending, giverId, gives } of legsOf(ring.seats, locked)) {
        const terms = { ringId: ring.id, offerText: gives };
        if (pending) await pending.update(terms, { transaction });
        else additions.push({ deal, ...terms, responderId: giverId });
    }
    await addResponses(context, additions, transaction);
}

export async function acceptLegs(context, ring, locked, transaction) {
    await offerLegs(context, ring, locked, transaction);
    const outcomes = legsOf(ring.seats, locked).map(({ deal, pending, receiver }) => {
        refuseIf(whyNotAct("accept", { ...deal, member: receiver, response: pending }));
        return { deal, ...accepting(deal, pending) };
    });
    await settleDeals(context, outcomes, transaction);
}
