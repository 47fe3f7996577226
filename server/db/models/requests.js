import { DataTypes } from "sequelize";

const { ARRAY, DATE, TEXT, UUID } = DataTypes;

/** What the server remembers of requests, to limit their rate and to recognise their retries. */
export function defineRequests(sequelize) {
    sequelize.define("Allowance", {
        subject: { type: TEXT, primaryKey: true },
        name: { type: TEXT, primaryKey: true },
        uses: ARRAY(DATE),
        expiresAt: DATE,
    });

    sequelize.define("IdempotencyKey", {
        accountId: { type: UUID, primaryKey: true },
        scope: { type: TEXT, primaryKey: true },
        key: { type: TEXT, primaryKey: true },
        inputHash: TEXT,
        recordId: UUID,
        expiresAt: DATE,
    });
}
