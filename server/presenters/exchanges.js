import { DELETED_MEMBER } from "@goodturn/rules/messages";
import { pick } from "@goodturn/rules/pick";
import { hasPassed } from "@goodturn/rules/time";

const PROPOSAL_FIELDS = ["id", "responseId", "proposerId", "confirmedAt"];
const SIDE_FIELDS = ["what", "amount", "currency"];

const presentHandover = (handover) => pick(handover, [...PROPOSAL_FIELDS, "startsAt", "place"]);

/** A valuation's two amounts from one party's side. */
export const amountsFor = (memberId, { proposerId, given, received }) =>
    memberId === proposerId ? { given, received } : { given: received, received: given };

const presentValuation = (valuation, viewer) => ({
    ...pick(valuation, [...PROPOSAL_FIELDS, "currency"]),
    ...amountsFor(viewer.id, valuation),
});

const presentReference = (reference) =>
    pick(reference, ["id", "authorId", "wouldDealAgain", "sentence", "createdAt", "shownAt"]);

export const presentPublicReference = (reference) => ({
    ...presentReference(reference),
    author: pick(reference.author, ["id", "displayName", "businessName", "photoUrl"]),
});

export const presentBookedSide = (entry) => ({
    ...pick(entry, [...SIDE_FIELDS, "responseId"]),
    businessName: entry.businessName ?? DELETED_MEMBER,
});

export function presentExchange({ entries, handover, valuation, references, metSwaps }, viewer, now) {
    const own = references.find(({ authorId }) => authorId === viewer.id);
    const other = references.find((each) => each !== own && !each.isHidden && hasPassed(each.shownAt, now));
    return {
        given: null,
        received: null,
        ...Object.fromEntries(entries.map((entry) => [entry.direction, pick(entry, SIDE_FIELDS)])),
        completedAt: entries[0]?.completedAt ?? null,
        handover: handover && presentHandover(handover),
        valuation: valuation && presentValuation(valuation, viewer),
        ownReference: own ? presentReference(own) : null,
        otherReference: other ? presentReference(other) : null,
        metSwaps: metSwaps.map((post) => pick(post, ["id", "title"])),
    };
}
