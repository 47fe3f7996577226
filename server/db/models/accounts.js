import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

export function defineAccounts(sequelize) {
    sequelize.define("Account", { id: primaryId(), email: TEXT, createdAt: DATE });

    sequelize.define("Session", {
        id: primaryId(),
        accountId: UUID,
        tokenHash: TEXT,
        createdAt: DATE,
        expiresAt: DATE,
    });

    sequelize.define("SignInCode", {
        emailHash: { type: TEXT, primaryKey: true },
        codeHash: TEXT,
        wrongTries: INTEGER,
        expiresAt: DATE,
    });
}
