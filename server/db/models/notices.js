import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { BOOLEAN, DATE, JSONB, TEXT, UUID } = DataTypes;

export function defineNotices(sequelize) {
    const { Member, Post, Response } = sequelize.models;
    const Notice = sequelize.define("Notice", {
        id: primaryId(),
        memberId: UUID,
        kind: TEXT,
        actorId: UUID,
        postId: UUID,
        responseId: UUID,
        details: JSONB,
        onceKey: TEXT,
        isListed: BOOLEAN,
        isRead: BOOLEAN,
        // Null once the mail is sent or no longer wanted, and for a kind that has none.
        mailDueAt: DATE,
        createdAt: DATE,
        expiresAt: DATE,
    });
    Notice.belongsTo(Member, { as: "member", foreignKey: "memberId" });
    Notice.belongsTo(Member, { as: "actor", foreignKey: "actorId" });
    Notice.belongsTo(Post, { as: "post", foreignKey: "postId" });
    Notice.belongsTo(Response, { as: "response", foreignKey: "responseId" });

    // One row stands for a notice to a whole neighbourhood, until a job spreads it.
    const Broadcast = sequelize.define("Broadcast", {
        postId: { type: UUID, primaryKey: true },
        kind: { type: TEXT, primaryKey: true },
        isSpread: BOOLEAN,
        createdAt: DATE,
    });
    Broadcast.belongsTo(Post, { as: "post", foreignKey: "postId" });

    sequelize.define("Sweep", { name: { type: TEXT, primaryKey: true }, sweptUntil: DATE });
}
