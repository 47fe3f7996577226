import { hasFallenThrough, ringStateAt } from "@goodturn/rules/rings";
import { formatDate } from "./format";
import { keepLeftToRight } from "./textDirection";

export const RING_LOOKS = {
    proposed: { label: "Proposed", icon: "time", tone: "amber" },
    agreed: { label: "Agreed", icon: "checkmark", tone: "blue" },
    completed: { label: "Completed", icon: "checkmark-done", tone: "green" },
    broken: { label: "Fell through", icon: "alert-circle", tone: "red" },
    declined: { label: "Declined", icon: "close", tone: "grey" },
    lapsed: { label: "Lapsed", icon: "hourglass", tone: "grey" },
};

// A ring's first seat is always the reader's own.

export const businessOf = ({ member }) => keepLeftToRight(member?.businessName ?? "Unavailable member");

export const nameOthers = ({ seats }) => seats.slice(1).map(businessOf).join(" and ");

export const awaitsOwnAnswer = (ring, now) => ringStateAt(ring, now) === "proposed" && !ring.seats[0].answer;

export const isUnderWay = (ring, now) =>
    ringStateAt(ring, now) === "proposed" || ring.seats.some(({ leg }) => leg?.state === "accepted");

function describeProposal({ seats, expiresAt }, now) {
    const awaited = seats.flatMap((seat, place) =>
        seat.answer ? [] : place === 0 ? "you" : businessOf(seat),
    );
    return `Waiting for ${awaited.join(" and ")} to agree. It lapses on ${formatDate(expiresAt, now)}.`;
}

const STANDINGS = {
    proposed: describeProposal,
    agreed: () => "All three have agreed. Arrange each part in its chat, and mark it completed there.",
    completed: () => "All three parts are done. One good turn deserved another, and another.",
    broken: () => "Part of this ring fell through. Check with the others whether the rest goes ahead.",
    declined: () => "This ring was declined, so it won't go ahead. Your post is not affected.",
    lapsed: () =>
        "This ring won't go ahead. Its week ran out, or one of the three swaps is no longer on offer.",
};

export const describeRing = (ring, now) => STANDINGS[ringStateAt(ring, now)](ring, now);

/** The tag of a seat: its member's answer, and once the ring is agreed, how far their part has got. */
export function seatLookOf({ answer, leg }, ringState) {
    if (hasFallenThrough(leg?.state)) return RING_LOOKS.broken;
    if (leg)
        return leg.state === "completed"
            ? { ...RING_LOOKS.completed, label: "Done" }
            : { label: "To do", icon: "time", tone: "blue" };
    if (answer) return RING_LOOKS[answer];
    return ringState === "proposed" ? { ...RING_LOOKS.proposed, label: "Waiting" } : null;
}

/** Who gives what to whom, in the chat of a ring's leg. */
export const describeLeg = ({ ringLeg, responder, post }, member) =>
    ringLeg.giverId === member.id
        ? `You give ${keepLeftToRight(post.author.businessName)}: ${ringLeg.text}`
        : `${keepLeftToRight(responder.businessName)} gives you: ${ringLeg.text}`;
