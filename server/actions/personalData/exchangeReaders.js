import { Op } from "sequelize";
import { whereNotBlocked } from "../../db/conditions.js";
import { rowsOf } from "./readers.js";

const REFERENCE_FIELDS = ["createdAt", "responseId", "wouldDealAgain", "sentence"];

const proposedBy = (proposerId) => ({ proposerId });

export const entries = rowsOf("exchanges", "ExchangeEntry", (memberId) => ({ memberId }), [
    "completedAt",
    "exchangeId",
    "kind",
    "direction",
    "what",
    "amount",
    "currency",
]);

export const handovers = rowsOf("handovers", "Handover", proposedBy, [
    "startsAt",
    "responseId",
    "place",
    "confirmedAt",
]);

export const valuations = rowsOf("valuations", "Valuation", proposedBy, [
    "responseId",
    "currency",
    "given",
    "received",
    "confirmedAt",
]);

const written = rowsOf("referencesWritten", "Reference", (authorId) => ({ authorId }), REFERENCE_FIELDS);

/** A download is no way to read a reference early, or across a block. */
export async function references(context, member) {
    const { db, clock } = context;
    const referencesReceived = await db.Reference.findAll({
        where: {
            subjectId: member.id,
            isHidden: false,
            shownAt: { [Op.lte]: clock.now() },
            ...whereNotBlocked(db, member, '"Reference".author_id'),
        },
        attributes: REFERENCE_FIELDS,
        include: { association: "author", attributes: [], where: { status: "active" } },
    });
    return { ...(await written(context, member)), referencesReceived };
}
