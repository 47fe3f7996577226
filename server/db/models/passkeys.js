import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { BIGINT, BLOB, DATE, TEXT, UUID } = DataTypes;

export function definePasskeys(sequelize) {
    sequelize.define("Passkey", {
        id: primaryId(),
        accountId: UUID,
        credentialId: TEXT,
        publicKey: BLOB,
        counter: BIGINT,
        name: TEXT,
        createdAt: DATE,
        lastUsedAt: DATE,
    });

    sequelize.define("PasskeyChallenge", {
        challenge: { type: TEXT, primaryKey: true },
        // The account that is adding a passkey, or null for a sign-in.
        accountId: UUID,
        expiresAt: DATE,
    });
}
