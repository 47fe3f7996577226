import { canHaveMatches } from "@goodturn/rules/matches";
import { whyNotManage } from "@goodturn/rules/postLife";
import { PROPOSAL_LIFETIME, RINGS_A_DAY } from "@goodturn/rules/rings";
import { later } from "@goodturn/rules/time";
import { refuseIf } from "../../errors.js";
import { spendAllowance } from "../allowances.js";
import { createOnce } from "../createOnce.js";
import { findMatches, isMatchNamed } from "../matches/find.js";
import { findVisiblePost } from "../posts/read.js";
import { giveAnswer } from "./answer.js";
import { announceRing, tellOthers } from "./follow.js";
import { legsOf, lockSeats, RING_IMPOSSIBLE } from "./legs.js";
import { findProposals, isRingOf, readRing } from "./read.js";

/** Only a ring that the author is being shown can be proposed, so every rule of matching holds here too. */
async function seatsFor(context, { post, author }, postIds, transaction) {
    refuseIf(!canHaveMatches(author, post, context.clock.now()) && RING_IMPOSSIBLE);
    const { own, matches } = await findMatches(context, { post, author }, transaction);
    const match = matches.find((candidate) => isMatchNamed(candidate, { kind: "ring", postIds }));
    refuseIf(!match && RING_IMPOSSIBLE);
    return [own, match.receiver, match.supplier].map(({ id, authorId }, place) => ({
        place,
        postId: id,
        memberId: authorId,
    }));
}

async function createRing(context, { id, proposer, places, locked }, transaction) {
    const seats = places.map((seat) => ({
        ...seat,
        gives: locked.deals.get(seat.postId).post.offerText,
        answer: seat.memberId === proposer.id ? "agreed" : null,
    }));
    // Refused now, and not after the other two have been asked.
    legsOf(seats, locked);
    await spendAllowance(context, RINGS_A_DAY, proposer.id, transaction);

    const createdAt = context.clock.now();
    const expiresAt = later(createdAt, PROPOSAL_LIFETIME);
    await context.db.Ring.create({ id, createdAt, expiresAt }, { transaction });
    await context.db.RingSeat.bulkCreate(
        seats.map((seat) => ({ ...seat, ringId: id })),
        { transaction },
    );

    const ring = { id, seats };
    announceRing(context, ring, transaction);
    await tellOthers(context, ring, { kind: "ring_proposed", actorId: proposer.id }, transaction);
}

/** Proposing a ring that is already proposed agrees to it, so two members who think alike share one ring. */
export async function proposeRing(context, member, postId, { postIds }, attempt) {
    const ringId = await createOnce(context, attempt, async (id, transaction) => {
        const post = await findVisiblePost(context, member, postId, { transaction });
        refuseIf(whyNotManage(member, post));

        // The first look says whom to lock, and the second that nothing changed before they were.
        const places = await seatsFor(context, { post, author: member }, postIds, transaction);
        const locked = await lockSeats(context, places, transaction);
        const proposer = locked.members.get(member.id);
        const asLocked = { post: locked.deals.get(postId).post, author: proposer };
        await seatsFor(context, asLocked, postIds, transaction);

        const order = places.map((seat) => seat.postId);
        const proposals = await findProposals(context, postId, transaction);
        const ring = proposals.find((other) => isRingOf(other, order));
        if (ring) await giveAnswer(context, { memberId: member.id, ring, locked }, "agree", transaction);
        else await createRing(context, { id, proposer, places, locked }, transaction);
        return ring?.id;
    });
    return readRing(context, member, ringId);
}
