import { seatAfter, whyNotAnswer } from "@goodturn/rules/rings";
import { refuseIf } from "../../errors.js";
import { announceRing, tellOthers } from "./follow.js";
import { acceptLegs, lockSeats } from "./legs.js";
import { findOwnRing, readRing } from "./read.js";

const setState = ({ db }, { id }, state, transaction) =>
    db.Ring.update({ state }, { where: { id }, transaction });

async function agree(context, { ring, seat, locked }, transaction) {
    if (ring.seats.some((other) => other !== seat && other.answer !== "agreed")) return;

    // First, because each post that becomes matched lapses the proposals that it is still in.
    await setState(context, ring, "agreed", transaction);
    await acceptLegs(context, ring, locked, transaction);
    await tellOthers(context, ring, { kind: "ring_agreed", actorId: seat.memberId }, transaction);
}

async function decline(context, { ring, seat }, transaction) {
    await setState(context, ring, "declined", transaction);

    // It is suggested to none of the three again, so no one is asked twice.
    const dismissals = ring.seats.map(({ postId, place }) => ({
        postId,
        kind: "ring",
        receiverPostId: seatAfter(ring.seats, place).postId,
        supplierPostId: seatAfter(ring.seats, place + 1).postId,
    }));
    await context.db.Dismissal.bulkCreate(dismissals, { ignoreDuplicates: true, transaction });
    await tellOthers(context, ring, { kind: "ring_declined", actorId: seat.memberId }, transaction);
}

const ANSWERS = { agree: { give: agree, stored: "agreed" }, decline: { give: decline, stored: "declined" } };

/** `ring` must have been read after `locked` was taken. */
export async function giveAnswer(context, { memberId, ring, locked }, action, transaction) {
    const { give, stored } = ANSWERS[action];
    const seat = ring.seats.find((candidate) => candidate.memberId === memberId);
    const isRepeat = seat.answer === stored && ring.state === stored;
    if (isRepeat) return;

    refuseIf(whyNotAnswer(action, { member: locked.members.get(memberId), ring, now: context.clock.now() }));
    await context.db.RingSeat.update(
        { answer: stored },
        { where: { ringId: ring.id, memberId }, transaction },
    );
    await give(context, { ring, seat, locked }, transaction);
    announceRing(context, ring, transaction);
}

export async function answerRing(context, member, id, action) {
    await context.db.transaction(async (transaction) => {
        const { seats } = await findOwnRing(context, member, id, transaction);
        const locked = await lockSeats(context, seats, transaction);
        const ring = await findOwnRing(context, member, id, transaction);
        await giveAnswer(context, { memberId: member.id, ring, locked }, action, transaction);
    });
    return readRing(context, member, id);
}
