import { hasFallenThrough } from "@goodturn/rules/rings";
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

/** The rings that are stored as proposed and have such a seat, each with all of its seats. */
async function proposalsWith({ db }, where, transaction) {
    const include = { association: "ring", where: { state: "proposed" }, include: "seats" };
    const seats = await db.RingSeat.findAll({ where, include, order: ["ringId"], transaction });
    return seats.map(({ ring }) => ring);
}

// A lapse is stored so that reopening the post, or lifting the block, does not bring the proposal back.
async function lapse(context, rings, transaction) {
    for (const ring of rings) {
        await context.db.Ring.update(
            { state: "lapsed" },
            { where: { id: ring.id, state: "proposed" }, transaction },
        );
        announceRing(context, ring, transaction);
    }
}

export async function lapseRingsOfPost(context, post, transaction) {
    if (post.type !== "swap") return;
    await lapse(context, await proposalsWith(context, { postId: post.id }, transaction), transaction);
}

export async function lapseRingsOfMember(context, memberId, transaction) {
    await lapse(context, await proposalsWith(context, { memberId }, transaction), transaction);
}

export async function lapseRingsBetween(context, memberId, otherId, transaction) {
    const rings = await proposalsWith(context, { memberId }, transaction);
    const shared = rings.filter(({ seats }) => seats.some((seat) => seat.memberId === otherId));
    await lapse(context, shared, transaction);
}

// Deleting a post withdraws its accepted response, though it is the author who does it.
const enderOf = ({ state, endReason, responderId, postAuthorId }) =>
    state === "withdrawn" && endReason !== "post_deleted" ? responderId : postAuthorId;

async function followLeg(context, leg, transaction) {
    const ring = await context.db.Ring.findByPk(leg.ringId, { include: "seats", transaction });
    announceRing(context, ring, transaction);
    // The notice names no one, so it reaches both sides of a block and gives none away.
    if (hasFallenThrough(leg.state))
        await tellOthers(context, ring, { kind: "ring_broken", causerId: enderOf(leg) }, transaction);
}

/** Carries an outcome of the state table through to the rings that its post is in. */
export async function followOutcome(context, post, { stage, updates }, transaction) {
    if (post.stage === "open" && stage !== "open") await lapseRingsOfPost(context, post, transaction);
    for (const { response } of updates) {
        if (response.ringId) await followLeg(context, response, transaction);
    }
}
