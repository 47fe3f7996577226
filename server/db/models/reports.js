import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { BOOLEAN, DATE, JSONB, TEXT, UUID } = DataTypes;

export function defineReports(sequelize) {
    const { Member, Post } = sequelize.models;
    const Report = sequelize.define("Report", {
        id: primaryId(),
        // Null when the word filter raised it.
        reporterId: UUID,
        subjectId: UUID,
        targetType: TEXT,
        targetId: UUID,
        reason: TEXT,
        note: TEXT,
        // Copies, so that an edit or a deletion cannot change what was reported.
        evidence: JSONB,
        messages: JSONB,
        isCounted: BOOLEAN,
        state: TEXT,
        createdAt: DATE,
        decidedAt: DATE,
    });
    Report.belongsTo(Member, { as: "reporter", foreignKey: "reporterId" });
    Report.belongsTo(Member, { as: "subject", foreignKey: "subjectId" });
    Report.belongsTo(Post, { as: "post", foreignKey: "targetId" });

    const ModerationEntry = sequelize.define("ModerationEntry", {
        id: primaryId(),
        action: TEXT,
        moderatorId: UUID,
        subjectId: UUID,
        postId: UUID,
        reason: TEXT,
        createdAt: DATE,
    });
    ModerationEntry.belongsTo(Member, { as: "moderator", foreignKey: "moderatorId" });
    ModerationEntry.belongsTo(Member, { as: "subject", foreignKey: "subjectId" });
    ModerationEntry.belongsTo(Post, { as: "post", foreignKey: "postId" });
}
