import { pick } from "@goodturn/rules/pick";
import { KIND_SPECIFIC_FIELDS } from "@goodturn/rules/postFields";
import { isLive, stageAt, stateAt } from "@goodturn/rules/postLife";
import { presentCard } from "./members.js";

export const LISTED_POST_FIELDS = [
    "id",
    "authorId",
    "type",
    "title",
    "description",
    "photoUrls",
    "lat",
    "lng",
    "geohash",
    "atHome",
    "areaLabel",
    ...KIND_SPECIFIC_FIELDS,
    "stage",
    "isHidden",
    "createdAt",
    "updatedAt",
    "expiresAt",
];

export const presentPost = (post, author, now) => ({
    ...pick(post, LISTED_POST_FIELDS),
    stage: stageAt(post, now),
    state: stateAt(post, now),
    author: presentCard(author),
    isDeleted: post.isDeleted,
    remainderId: post.remainderId,
    acceptedCount: post.acceptedCount,
    pendingCount: isLive(post, now) ? post.pendingCount : 0,
});
