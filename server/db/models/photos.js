import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { DATE, TEXT, UUID } = DataTypes;

export function definePhotos(sequelize) {
    sequelize.define("Photo", {
        id: primaryId(),
        ownerId: UUID,
        url: TEXT,
        attemptKey: TEXT,
        inputHash: TEXT,
        createdAt: DATE,
        keptUntil: DATE,
    });
}
