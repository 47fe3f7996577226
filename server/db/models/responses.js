import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { BOOLEAN, DATE, TEXT, UUID } = DataTypes;

export function defineResponses(sequelize) {
    const { Member, Post } = sequelize.models;
    const Response = sequelize.define("Response", {
        id: primaryId(),
        postId: UUID,
        postAuthorId: UUID,
        responderId: UUID,
        offerText: TEXT,
        ringId: UUID,
        state: TEXT,
        endReason: TEXT,
        authorConfirmed: BOOLEAN,
        responderConfirmed: BOOLEAN,
        createdAt: DATE,
    });
    Response.belongsTo(Post, { as: "post", foreignKey: "postId" });
    Response.belongsTo(Member, { as: "author", foreignKey: "postAuthorId" });
    Response.belongsTo(Member, { as: "responder", foreignKey: "responderId" });
}
