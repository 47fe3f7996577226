import { hasFallenThrough } from "@goodturn/rules/rings";
import { PROPOSALS_OF_MEMBER, PROPOSALS_OF_POSTS, RINGS_BY_ID } from "../../db/queries/rings.js";
import { groupBy } from "../../groupBy.js";
import { recordNotices } from "../notices/record.js";

// What becomes of rings when something happens to one of their posts, legs or members.

export function announceRing({ events }, { id, seats }, transaction) {
    events.send(
        seats.map(({ memberId }) => memberId),
        { type: "ring", id },
        transaction,
    );
}

/** Sends a notice to the ring's members other than the one who caused it. It names them only as `actorId`. */
export function tellOthers(context, { id, seats }, { kind, actorId, causerId = actorId }, transaction) {
    const notices = seats
        .filter(({ memberId }) => memberId !== causerId)
        .map(({ memberId }) => ({ kind, actorId, memberId, details: { ringId: id } }));
    return recordNotices(context, notices, transaction);
}

// A lapse is stored so that reopening the post, or lifting the block, does not bring the proposal back.
async function lapse(context, rings, transaction) {
    for (const ring of rings) {
        const expiresAt = new Date(Math.min(ring.expiresAt, context.clock.now()));
        await context.db.Ring.update(
            { state: "lapsed", expiresAt },
            { where: { id: ring.id, state: "proposed" }, transaction },
        );
        announceRing(context, ring, transaction);
    }
}

export async function lapseRingsOfPosts(context, posts, transaction) {
    const postIds = posts.filter(({ type }) => type === "swap").map(({ id }) => id);
    if (postIds.length === 0) return;
    await lapse(context, await context.db.run(PROPOSALS_OF_POSTS, { postIds }, transaction), transaction);
}

export async function lapseRingsOfMember(context, memberId, transaction) {
    await lapse(context, await context.db.run(PROPOSALS_OF_MEMBER, { memberId }, transaction), transaction);
}

export async function lapseRingsBetween(context, memberId, otherId, transaction) {
    const rings = await context.db.run(PROPOSALS_OF_MEMBER, { memberId }, transaction);
    const shared = rings.filter(({ seats }) => seats.some((seat) => seat.memberId === otherId));
    await lapse(context, shared, transaction);
}

// Deleting a post withdraws its accepted response, though it is the author who does it.
const enderOf = ({ state, endReason, responderId, postAuthorId }) =>
    state === "withdrawn" && endReason !== "post_deleted" ? responderId : postAuthorId;

/** Carries the state table's updates through to the rings whose legs they change. */
export async function followLegs(context, updates, transaction) {
    const legs = updates.map(({ response }) => response).filter(({ ringId }) => ringId);
    for (const [ringId, changedLegs] of groupBy(legs, (leg) => [leg.ringId])) {
        const [ring] = await context.db.run(RINGS_BY_ID, { ids: [ringId] }, transaction);
        announceRing(context, ring, transaction);
        // The notice names no one, so it reaches both sides of a block and gives none away.
        for (const leg of changedLegs.filter(({ state }) => hasFallenThrough(state)))
            await tellOthers(context, ring, { kind: "ring_broken", causerId: enderOf(leg) }, transaction);
    }
}
