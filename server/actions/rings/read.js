import { hasFallenThrough, RING_SIZE, ringStateAt } from "@goodturn/rules/rings";
import { literal, Op } from "sequelize";
import { findPage } from "../../db/paging.js";
import { PROPOSALS_OF_POSTS, RINGS_BY_ID } from "../../db/queries/rings.js";
import { notFound } from "../../errors.js";
import { presentRing } from "../../presenters/rings.js";
import { isInFeeds } from "../posts/listed.js";

function stateOf(ring, now) {
    const { state, seats, legs, blocks } = ring;
    if (state === "agreed") {
        if (legs.length < RING_SIZE || legs.some((leg) => hasFallenThrough(leg.state))) return "broken";
        return legs.every((leg) => leg.state === "completed") ? "completed" : state;
    }
    const openSeats = seats.filter(({ post }) => isInFeeds(post, now));
    const canGoAhead = openSeats.length === RING_SIZE && blocks.length === 0;
    return state === "proposed" && !canGoAhead ? "lapsed" : ringStateAt(ring, now);
}

/** The rings that a statement finds, each with its state as it stands now. */
async function findRings({ db, clock }, query, values, transaction) {
    const rings = await db.run(query, values, transaction);
    return rings.map((ring) => ({ ...ring, state: stateOf(ring, clock.now()) }));
}

export async function findOwnRing(context, member, id, transaction) {
    const [ring] = await findRings(context, RINGS_BY_ID, { ids: [id] }, transaction);
    if (!ring?.seats.some(({ memberId }) => memberId === member.id)) throw notFound("ring");
    return ring;
}

/** The rings with this post in them that are waiting for answers. */
export async function findProposals(context, postId, transaction) {
    const rings = await findRings(context, PROPOSALS_OF_POSTS, { postIds: [postId] }, transaction);
    return rings.filter(({ state }) => state === "proposed");
}

/** Whether the ring passes through these posts in this order, from whichever of them it was proposed. */
export function isRingOf({ seats }, postIds) {
    const start = postIds.indexOf(seats[0].postId);
    return seats.every(({ postId, place }) => postId === postIds[(start + place) % RING_SIZE]);
}

export const readRing = async (context, member, id) =>
    presentRing(await findOwnRing(context, member, id), member);

export async function listRings(context, member, page) {
    const { Ring, sequelize } = context.db;
    const seated = literal(
        `(SELECT ring_id FROM ring_seats WHERE member_id = ${sequelize.escape(member.id)})`,
    );
    const where = { id: { [Op.in]: seated } };
    const { items: ids, nextCursor } = await findPage(Ring, { where }, page, ({ id }) => id);
    const rings = await findRings(context, RINGS_BY_ID, { ids });
    return { items: rings.map((ring) => presentRing(ring, member)), nextCursor };
}
