import { pick } from "@goodturn/rules/pick";
import { RING_SIZE } from "@goodturn/rules/rings";
import { hasLeft, presentCard } from "./members.js";

// The same for a member who is blocked, hidden or gone, so that none can be told from another.
const EMPTY_SEAT = { member: null, postId: null, gives: null, answer: null };

function isShownTo(viewer, seat, { blocks, legs }) {
    if (seat?.memberId === viewer.id) return true;
    if (hasLeft(seat?.member)) return false;
    const pair = [viewer.id, seat.memberId];
    if (blocks.some(({ blockerId, blockedId }) => pair.includes(blockerId) && pair.includes(blockedId)))
        return false;
    // As with any response, an agreed exchange stays in view when its post is withheld.
    return legs.length > 0 || (!seat.post.isHidden && seat.member.status === "active");
}

/** The leg that a seat gives. Its chat is for its two parties only. */
function presentLeg(seat, { state, legs }, viewer) {
    const leg = legs.find(({ responderId }) => responderId === seat?.memberId);
    if (!leg) return state === "broken" ? { state: "withdrawn", responseId: null } : null;
    const isParty = [leg.responderId, leg.postAuthorId].includes(viewer.id);
    return { state: leg.state, responseId: isParty ? leg.id : null };
}

/** The viewer's seat comes first. Each seat gives to the next, and the last to the viewer. */
export function presentRing(ring, viewer) {
    const start = ring.seats.find(({ memberId }) => memberId === viewer.id).place;
    const seats = Array.from({ length: RING_SIZE }, (_, step) => {
        const place = (start + step) % RING_SIZE;
        const seat = ring.seats.find((candidate) => candidate.place === place);
        const shown = isShownTo(viewer, seat, ring)
            ? { member: presentCard(seat.member), ...pick(seat, ["postId", "gives", "answer"]) }
            : EMPTY_SEAT;
        return { ...shown, isProposer: place === 0, leg: presentLeg(seat, ring, viewer) };
    });
    return { ...pick(ring, ["id", "state", "createdAt", "expiresAt"]), seats };
}
