import { DataTypes } from "sequelize";
import { primaryId } from "./primaryId.js";

const { ARRAY, BOOLEAN, DATE, DOUBLE, INTEGER, TEXT, TSVECTOR, UUID } = DataTypes;

export const POST_ATTRIBUTES = {
    id: primaryId(),
    authorId: UUID,
    authorStatus: TEXT,
    type: TEXT,
    title: TEXT,
    description: TEXT,
    photoUrls: ARRAY(TEXT),
    lat: DOUBLE,
    lng: DOUBLE,
    geohash: TEXT,
    atHome: BOOLEAN,
    areaLabel: TEXT,
    offerText: TEXT,
    wantText: TEXT,
    itemKind: TEXT,
    quantity: TEXT,
    bestBefore: DATE,
    useBy: DATE,
    allergens: ARRAY(TEXT),
    pickupNote: TEXT,
    remainderId: UUID,
    urgency: TEXT,
    neededBy: DATE,
    stage: TEXT,
    isHidden: BOOLEAN,
    hiddenAt: DATE,
    hiddenBy: TEXT,
    isDeleted: BOOLEAN,
    acceptedCount: INTEGER,
    pendingCount: INTEGER,
    createdAt: DATE,
    // The time of the last edit. A change of stage leaves it alone.
    updatedAt: DATE,
    expiresAt: DATE,
};

// What the vocabulary made of the post's text. Only tuned queries read these.
const READING_ATTRIBUTES = {
    offerKeys: ARRAY(TEXT),
    wantKeys: ARRAY(TEXT),
    offerStems: ARRAY(TEXT),
    searchTerms: TSVECTOR,
    vocabularyVersion: TEXT,
};

export function definePosts(sequelize) {
    const Post = sequelize.define(
        "Post",
        { ...POST_ATTRIBUTES, ...READING_ATTRIBUTES },
        { defaultScope: { attributes: { exclude: Object.keys(READING_ATTRIBUTES) } } },
    );
    Post.belongsTo(sequelize.models.Member, { as: "author", foreignKey: "authorId" });
}
