import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { BIGINT, BOOLEAN, DATE, TEXT, UUID } = DataTypes;

// The driver hands a bigint over as text. Every amount that the rules allow is exact as a number.
const minorUnits = () => ({
    type: BIGINT,
    get(name) {
        const stored = this.getDataValue(name) ?? null;
        return stored === null ? null : Number(stored);
    },
});

const proposal = () => ({ id: primaryId(), responseId: UUID, proposerId: UUID, confirmedAt: DATE });

export function defineExchanges(sequelize) {
    const { Member, Response } = sequelize.models;

    const Handover = sequelize.define("Handover", {
        ...proposal(),
        startsAt: DATE,
        place: TEXT,
        remindAt: DATE,
    });
    Handover.belongsTo(Response, { as: "response", foreignKey: "responseId" });

    sequelize.define("Valuation", {
        ...proposal(),
        currency: TEXT,
        // From the proposer's side.
        given: minorUnits(),
        received: minorUnits(),
    });

    sequelize.define("ExchangeEntry", {
        id: primaryId(),
        memberId: UUID,
        otherId: UUID,
        responseId: UUID,
        // The ring's id for one of its legs, and otherwise the response's.
        exchangeId: UUID,
        kind: TEXT,
        direction: TEXT,
        what: TEXT,
        amount: minorUnits(),
        currency: TEXT,
        completedAt: DATE,
    });

    const Reference = sequelize.define(
        "Reference",
        {
            id: primaryId(),
            responseId: UUID,
            authorId: UUID,
            subjectId: UUID,
            wouldDealAgain: BOOLEAN,
            sentence: TEXT,
            isHidden: BOOLEAN,
            createdAt: DATE,
            shownAt: DATE,
        },
        // "references" is a reserved word in SQL.
        { tableName: "member_references" },
    );
    Reference.belongsTo(Member, { as: "author", foreignKey: "authorId" });
    Reference.belongsTo(Member, { as: "subject", foreignKey: "subjectId" });
}
