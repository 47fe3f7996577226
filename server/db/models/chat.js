import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineChat(sequelize) {
    const { Member, Post, Response } = sequelize.models;
    const Conversation = sequelize.define("Conversation", {
        id: primaryId(),
        postId: UUID,
        authorId: UUID,
        responderId: UUID,
        authorUnread: INTEGER,
        responderUnread: INTEGER,
        lastSeq: INTEGER,
        lastMessage: TEXT,
        isLastFromAuthor: BOOLEAN,
        lastAt: DATE,
    });
    Conversation.belongsTo(Response, { as: "response", foreignKey: "id" });
    Conversation.belongsTo(Post, { as: "post", foreignKey: "postId" });
    Conversation.belongsTo(Member, { as: "author", foreignKey: "authorId" });
    Conversation.belongsTo(Member, { as: "responder", foreignKey: "responderId" });

    sequelize.define("Message", {
        id: primaryId(),
        conversationId: UUID,
        seq: INTEGER,
        senderId: UUID,
        kind: TEXT,
        body: TEXT,
        sentAt: DATE,
    });
}
