import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

const keyPart = (type) => ({ type, primaryKey: true });

export function defineMatches(sequelize) {
    sequelize.define("Dismissal", {
        postId: keyPart(UUID),
        kind: keyPart(TEXT),
        supplierPostId: keyPart(UUID),
        receiverPostId: keyPart(UUID),
    });

    sequelize.define("Ring", { id: primaryId(), state: TEXT, createdAt: DATE, expiresAt: DATE });

    sequelize.define("RingSeat", {
        ringId: keyPart(UUID),
        // The proposer has place 0, and each place gives to the next.
        place: keyPart(INTEGER),
        memberId: UUID,
        postId: UUID,
        // The post's offer when the ring was proposed, so that no edit changes what the others agreed to.
        gives: TEXT,
        answer: TEXT,
    });
}
