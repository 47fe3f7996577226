import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { DATE, TEXT, UUID } = DataTypes;

export function defineDeletion(sequelize) {
    sequelize.define("DeletionRequest", { id: primaryId(), memberId: UUID, state: TEXT, requestedAt: DATE });

    sequelize.define("AddressRestriction", {
        id: primaryId(),
        emailHash: TEXT,
        // The member who had blocked the address, or null for a suspension.
        blockerId: UUID,
        expiresAt: DATE,
    });
}
