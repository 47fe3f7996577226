import { describeAllergens } from "@goodturn/rules/allergens";
import { distanceKm } from "@goodturn/rules/distance";
import { isLive } from "@goodturn/rules/postLife";
import { isAtBusinessOf } from "@goodturn/rules/postPlace";
import { formatDay, formatDayAndClock, formatDistance } from "./format";
import { ITEM_KIND_LOOKS, URGENCY_LOOKS } from "./postKinds";

export const NO_POSTS_YET = "No posts near you yet. Be the first.";

export const CLOSING_QUESTION = {
    title: "Close this post?",
    message: "It leaves the feed, and any pending responses end. You can post it again later.",
    confirmLabel: "Close post",
    icon: "lock-closed",
};

/** How far a post or a business is from the member. Their own home is not as far as its stand-in point. */
export const describeDistance = (member, place) =>
    isAtBusinessOf(member, place)
        ? `Here (${formatDistance(0)})`
        : formatDistance(distanceKm(member, place), place.atHome);

// "Today" and "Tomorrow" are ordinary words inside a phrase; a month keeps its capital.
const inPhrase = (when) => when.replace(/^(Today|Tomorrow|Yesterday)/, (day) => day.toLowerCase());

/** "Expires 8 Mar", for as long as the post can still expire. */
export const describeLifetime = (post, now) =>
    isLive(post, now) ? `Expires ${inPhrase(formatDay(post.expiresAt, now))}` : null;

function deadlineTerm(label, value) {
    return { label, value, icon: "time-outline", phrase: `${label} ${inPhrase(value)}` };
}

const foodTerms = ({ bestBefore, useBy, allergens, pickupNote }, now) =>
    [
        deadlineTerm("Best before", formatDayAndClock(bestBefore, now)),
        useBy && deadlineTerm("Use by", formatDay(useBy, now)),
        {
            label: "Allergens",
            value: describeAllergens(allergens),
            icon: "warning-outline",
            tone: "amber",
            phrase: allergens?.length > 0 && `Contains ${describeAllergens(allergens).toLowerCase()}`,
        },
        pickupNote && { label: "Pickup", value: pickupNote, icon: "bag-handle-outline" },
    ].filter(Boolean);

const TERMS = {
    swap: (post) => [
        { label: "I offer", value: post.offerText, icon: "arrow-forward" },
        { label: "I want", value: post.wantText, icon: "arrow-back" },
    ],
    share(post, now) {
        const { label, icon } = ITEM_KIND_LOOKS[post.itemKind];
        return [
            { label: "Category", value: label, icon },
            { label: "Quantity", value: post.quantity, icon: "layers-outline", phrase: post.quantity },
            ...(post.bestBefore ? foodTerms(post, now) : []),
        ];
    },
    help(post, now) {
        const { label, icon, tone } = URGENCY_LOOKS[post.urgency];
        const phrase = post.urgency === "urgent" ? label : `${label} urgency`;
        return [
            { label: "Urgency", value: label, icon, tone, phrase },
            deadlineTerm("Needed by", formatDay(post.neededBy, now)),
        ];
    },
};

/** The fields of a post's own type, as `{label, value, icon, tone?}`. A `phrase` is one's short form. */
export const termsOf = (post, now) => TERMS[post.type](post, now);
