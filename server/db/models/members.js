import { DEFAULT_RADIUS_KM } from "@goodturn/rules/members";
import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { BOOLEAN, DATE, DOUBLE, INTEGER, JSONB, TEXT, TSVECTOR, UUID } = DataTypes;

export const MEMBER_ATTRIBUTES = {
    // The same as the account's.
    id: primaryId(),
    displayName: TEXT,
    businessName: TEXT,
    category: TEXT,
    servicesOffered: TEXT,
    photoUrl: TEXT,
    // The plain names hold what neighbours may know, so a careless query cannot give a home away.
    lat: DOUBLE,
    lng: DOUBLE,
    geohash: TEXT,
    trueLat: DOUBLE,
    trueLng: DOUBLE,
    atHome: BOOLEAN,
    areaLabel: TEXT,
    radiusKm: { type: INTEGER, defaultValue: DEFAULT_RADIUS_KM },
    role: TEXT,
    status: TEXT,
    suspendedAt: DATE,
    suspensionReason: TEXT,
    // Only the toggles that the member has set. The rest follow DEFAULT_NOTIFY_PREFS.
    notifyPrefs: JSONB,
    // Null until the member chooses. See `isInDirectory`.
    directoryChoice: BOOLEAN,
    timeZone: TEXT,
    rulesAcceptedAt: DATE,
    createdAt: DATE,
};

const READING_ATTRIBUTES = { searchTerms: TSVECTOR, vocabularyVersion: TEXT };

export function defineMembers(sequelize) {
    const Member = sequelize.define(
        "Member",
        { ...MEMBER_ATTRIBUTES, ...READING_ATTRIBUTES },
        { defaultScope: { attributes: { exclude: Object.keys(READING_ATTRIBUTES) } } },
    );
    Member.belongsTo(sequelize.models.Account, { as: "account", foreignKey: "id" });

    const Block = sequelize.define("Block", {
        id: primaryId(),
        blockerId: UUID,
        blockedId: UUID,
        createdAt: DATE,
    });
    Block.belongsTo(Member, { as: "blocked", foreignKey: "blockedId" });
}
