import { tradeLabelOf } from "../trades/fit.js";

const MAX_QUOTED_CHARACTERS = 50;

function quote(text) {
    const characters = [...text];
    if (characters.length <= MAX_QUOTED_CHARACTERS) return `“${text}”`;
    return `“${characters.slice(0, MAX_QUOTED_CHARACTERS).join("").trimEnd()}…”`;
}

// A trade is named only when both sides are surely of it. Otherwise the giver's own words say more.
const passing = (giver, receiver) => tradeLabelOf(giver, receiver) ?? quote(giver.post.offerText);

const nameOf = ({ post }) => post.author.businessName;

const REASONS = {
    "two-way": ({ own, supplier }) =>
        `${nameOf(supplier)} offers ${passing(supplier, own)}, and could use your ${passing(own, supplier)}.`,
    ring: ({ own, supplier, receiver }) =>
        `You supply ${passing(own, receiver)} to ${nameOf(receiver)}, who supplies ${passing(receiver, supplier)} ` +
        `to ${nameOf(supplier)}, who supplies ${passing(supplier, own)} to you.`,
    "one-way": ({ own, supplier }) =>
        `${nameOf(supplier)} offers ${passing(supplier, own)}, but has asked for something else in return.`,
};

/** Each of the match's swaps comes with its `post`. */
export function presentMatch({ kind, response, ring, ...swaps }) {
    const posts = kind === "ring" ? [swaps.supplier.post, swaps.receiver.post] : [swaps.supplier.post];
    return {
        id: [swaps.own, ...posts].map(({ id }) => id).join("_"),
        kind,
        posts,
        reason: REASONS[kind](swaps),
        responseId: response?.id ?? null,
        ringId: ring?.id ?? null,
    };
}
