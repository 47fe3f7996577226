import { hasFallenThrough, RING_SIZE, ringStateAt } from "@goodturn/rules/rings";
import { literal, Op } from "sequelize";
import { findPage } from "../../db/paging.js";
import { notFound } from "../../errors.js";
import { presentRing } from "../../presenters/rings.js";
import { isInFeeds } from "../posts/listed.js";

const WHOLE_RING = [
    { association: "seats", include: ["member", "post"], separate: true, order: ["place"] },
    "legs",
];

function stateOf(ring, blocks, now) {
    const { state, seats, legs } = ring;
    if (state === "agreed") {
        if (legs.length < RING_SIZE || legs.some((leg) => hasFallenThrough(leg.state))) return "broken";
        return legs.every((leg) => leg.state === "completed") ? "completed" : state;
    }
    const openSeats = seats.filter(({ post }) => isInFeeds(post, now));
    const canGoAhead = openSeats.length === RING_SIZE && blocks.length === 0;
    return state === "proposed" && !canGoAhead ? "lapsed" : ringStateAt(ring, now);
}

/** Gives each ring the blocks among its members, and its state as it stands now. */
async function asTheyStand({ db, clock }, rings, transaction) {
    if (rings.length === 0) return [];
    const memberIds = rings.flatMap(({ seats }) => seats.map(({ memberId }) => memberId));
    const allBlocks = await db.Block.findAll({
        where: { blockerId: memberIds, blockedId: memberIds },
        transaction,
    });

    return rings.map((ring) => {
        const isSeated = (id) => ring.seats.some(({ memberId }) => memberId === id);
        const blocks = allBlocks.filter(
            ({ blockerId, blockedId }) => isSeated(blockerId) && isSeated(blockedId),
        );
        return { ...ring.get(), blocks, state: stateOf(ring, blocks, clock.now()) };
    });
}

async function findRings(context, ids, transaction) {
    if (ids.length === 0) return [];
    const rings = await context.db.Ring.findAll({ where: { id: ids }, include: WHOLE_RING, transaction });
    return asTheyStand(context, rings, transaction);
}

export async function findOwnRing(context, member, id, transaction) {
    const [ring] = await findRings(context, [id], transaction);
    if (!ring?.seats.some(({ memberId }) => memberId === member.id)) throw notFound("ring");
    return ring;
}

/** The rings with this post in them that are waiting for answers. */
export async function findProposals(context, postId, transaction) {
    const seats = await context.db.RingSeat.findAll({
        where: { postId },
        attributes: ["ringId"],
        transaction,
    });
    const rings = await findRings(
        context,
        seats.map(({ ringId }) => ringId),
        transaction,
    );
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
    const options = { where: { id: { [Op.in]: seated } }, include: WHOLE_RING };
    const { items, nextCursor } = await findPage(Ring, options, page);
    const rings = await asTheyStand(context, items);
    return { items: rings.map((ring) => presentRing(ring, member)), nextCursor };
}
