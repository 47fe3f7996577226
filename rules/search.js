import * as z from "zod";
import { distanceKm } from "./distance.js";
import { choice, id, pageQuerySchema, searchText } from "./fields.js";
import { CATEGORY_LABELS, WIDEST_RADIUS_KM } from "./members.js";
import { POST_TYPES } from "./postFields.js";
import { isListed, stateRefusal, whyNotManage } from "./postLife.js";
import { rateLimit } from "./rateLimits.js";
import { notAllowed, whyNotContribute } from "./refusals.js";
import { DAY } from "./time.js";

export const MAX_SAVED_SEARCHES = 20;
export const MAX_SEARCH_NOTICES_A_DAY = 5;

export const INVITATIONS_A_DAY = rateLimit("invitations", 10, DAY, "You can send 10 invitations a day.");
export const INVITATIONS_TO_ONE_A_DAY = rateLimit(
    "invitations-to-one",
    2,
    DAY,
    "You can invite the same business twice a day.",
);

export const directoryQuerySchema = pageQuerySchema.extend({
    q: searchText.optional(),
    category: choice(Object.keys(CATEGORY_LABELS)).optional(),
});

export const savedSearchSchema = z.object({
    q: searchText.regex(/[\p{L}\p{N}]/u, "Type a word to search for."),
    type: choice(POST_TYPES).nullable().default(null),
});

export const invitationSchema = z.object({ memberId: id });

export const isSameSearch = (one, other) =>
    one.type === other.type && one.q.toLowerCase() === other.q.toLowerCase();

export const whyNotSaveSearch = (saved) =>
    saved.length < MAX_SAVED_SEARCHES
        ? null
        : notAllowed(`You can keep ${MAX_SAVED_SEARCHES} searches. Remove one to save another.`);

const isInReach = (places, business) =>
    places.some((place) => distanceKm(place, business) <= WIDEST_RADIUS_KM);

export const whyNotInvite = (member, post, business, now) =>
    whyNotManage(member, post) ??
    whyNotContribute(member) ??
    (business.id === member.id ? notAllowed("You can't invite yourself.") : null) ??
    (isListed(post, now) ? null : stateRefusal(post, now)) ??
    (isInReach([member, post], business) ? null : notAllowed("This business is too far away to invite."));
