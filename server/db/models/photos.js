import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { DATE, TEXT, UUID } = DataTypes;

export function definePhotos(sequelize) {
    sequelize.define("Photo", {
        id: primaryId(),
        ownerId: UUID,
        url: TEXT,
        attemptHash: TEXT,
        createdAt: DATE,
        keptUntil: DATE,
    });
}
