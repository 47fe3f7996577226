import { giftsOf } from "@goodturn/rules/exchanges";

function entriesFor(post, response) {
    const { id, ringId, postAuthorId, responderId } = response;
    const gifts = giftsOf(post, response);
    const about = { responseId: id, exchangeId: ringId ?? id, kind: ringId ? "ring" : post.type };
    const bothSides = (what, giverId, receiverId) => [
        { ...about, what, direction: "given", memberId: giverId, otherId: receiverId },
        { ...about, what, direction: "received", memberId: receiverId, otherId: giverId },
    ];
    return [
        ...bothSides(gifts.author, postAuthorId, responderId),
        ...bothSides(gifts.responder, responderId, postAuthorId),
    ].filter(({ what }) => what);
}

/** Copies the terms as a response is accepted, dates them as it completes, and drops them if it falls through. */
export async function keepEntries({ db }, updates, transaction) {
    const { ExchangeEntry } = db;
    const thatBecame = (...states) => updates.filter(({ changes }) => states.includes(changes.state));

    const entries = thatBecame("accepted").flatMap(({ deal, response }) => entriesFor(deal.post, response));
    await ExchangeEntry.bulkCreate(entries, { returning: false, transaction });
    for (const { deal, response } of thatBecame("completed")) {
        await ExchangeEntry.update(
            { completedAt: deal.now },
            { where: { responseId: response.id }, transaction },
        );
    }
    const endedIds = thatBecame("declined", "withdrawn").map(({ response }) => response.id);
    if (endedIds.length > 0) await ExchangeEntry.destroy({ where: { responseId: endedIds }, transaction });
}

export const findOwnEntries = ({ db }, member, responseId, transaction) =>
    db.ExchangeEntry.findAll({ where: { responseId, memberId: member.id }, transaction });
