import { messagesByField } from "@goodturn/rules/fields";
import { placeSchema } from "@goodturn/rules/members";
import { MAX_DAYS_AHEAD, POST_TYPES, postSchemaAt } from "@goodturn/rules/postFields";
import { isAtBusinessOf } from "@goodturn/rules/postPlace";
import { sameTimeToday } from "./deadlines";

// The form holds every type's fields at once, so that trying another type loses nothing.
// A null `place` stands for the member's business.
const BLANK_VALUES = {
    type: "swap",
    title: "",
    description: "",
    photoUrls: [],
    offerText: "",
    wantText: "",
    itemKind: "item",
    quantity: "",
    bestBefore: null,
    useBy: null,
    allergens: null,
    pickupNote: "",
    urgency: "normal",
    neededBy: null,
    place: null,
};

export const placeOf = ({ lat, lng, atHome }) => ({ lat, lng, atHome });

/** Editing a post and posting it again have a draft apart from the new post's, and never overwrite it. */
export const postDraftName = (post) => `post/${post?.id ?? "new"}`;

export const blankValues = (type) => ({ ...BLANK_VALUES, ...(POST_TYPES.includes(type) && { type }) });

export function valuesOf(post, member) {
    const written = Object.entries(BLANK_VALUES).map(([name, blank]) => [name, post[name] ?? blank]);
    return {
        ...Object.fromEntries(written),
        place: isAtBusinessOf(member, post) ? null : { ...placeOf(post), label: post.areaLabel },
    };
}

export const valuesToRepeat = (post, member) => ({
    ...valuesOf(post, member),
    bestBefore: post.bestBefore ? sameTimeToday(post.bestBefore, new Date()) : null,
    useBy: null,
    neededBy: null,
});

/** An edit that was never saved is the draft for posting again, but not with the old post's dates. */
export const withoutDatesOf = (post) => (values) =>
    Object.fromEntries(
        Object.entries(values).filter(([name, value]) => !(name in MAX_DAYS_AHEAD && value === post[name])),
    );

/** A react-hook-form resolver: the fields to send, or each input's error. */
export function resolvePost({ place, ...values }) {
    const post = postSchemaAt(new Date()).safeParse(values);
    const where = place && placeSchema.safeParse(place);
    const problems = Object.entries({
        ...(post.error && messagesByField(post.error)),
        ...(where?.error && { place: where.error.issues[0].message }),
    });
    return {
        values: problems.length > 0 ? {} : { ...post.data, ...where?.data },
        errors: Object.fromEntries(problems.map(([name, message]) => [name, { type: "invalid", message }])),
    };
}
