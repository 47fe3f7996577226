import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { DATE, TEXT, UUID } = DataTypes;

export function defineSearch(sequelize) {
    sequelize.define("SavedSearch", {
        id: primaryId(),
        memberId: UUID,
        q: TEXT,
        type: TEXT,
        standingQuery: "tsquery",
        vocabularyVersion: TEXT,
        createdAt: DATE,
    });

    const Invitation = sequelize.define("Invitation", {
        id: primaryId(),
        postId: UUID,
        // Who was invited. The post's author did the inviting.
        memberId: UUID,
        createdAt: DATE,
    });
    Invitation.belongsTo(sequelize.models.Post, { as: "post", foreignKey: "postId" });
}
