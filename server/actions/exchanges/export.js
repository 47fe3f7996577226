import { Op } from "sequelize";
import { whereNotBlocked } from "../../db/conditions.js";
import { presentBookedSide, presentHandover, presentReference, presentValuation } from "../../presenters/exchanges.js";
import { hasLeft } from "../../presenters/members.js";
import { pick } from "../../presenters/pick.js";

const presentEntry = (entry) => ({
    ...pick(entry, ["exchangeId", "kind", "direction", "completedAt"]),
    ...presentBookedSide({ ...entry.get(), businessName: hasLeft(entry.other) ? null : entry.other.businessName }),
});

/** For a member's download of their data. It is no way to read a reference early, or across a block. */
export async function exportExchanges({ db, clock }, member) {
    const proposed = {
        where: { proposerId: member.id },
        include: {
            association: "response",
            attributes: [],
            where: { [Op.or]: { postAuthorId: member.id, responderId: member.id } },
        },
    };
    const entries = await db.ExchangeEntry.findAll({ where: { memberId: member.id }, include: "other" });
    const received = await db.Reference.findAll({
        where: {
            subjectId: member.id,
            isHidden: false,
            shownAt: { [Op.lte]: clock.now() },
            ...whereNotBlocked(db, member, '"Reference".author_id'),
        },
        include: { association: "author", attributes: [], where: { status: { [Op.ne]: "deleting" } } },
    });
    return {
        exchanges: entries.map(presentEntry),
        handovers: (await db.Handover.findAll(proposed)).map(presentHandover),
        valuations: (await db.Valuation.findAll(proposed)).map((valuation) => presentValuation(valuation, member)),
        referencesWritten: (await db.Reference.findAll({ where: { authorId: member.id } })).map(presentReference),
        referencesReceived: received.map(presentReference),
    };
}
