/** How each precision of a looked-up place reads. `caveat` is said once a member has chosen it. */
export const PRECISION_LOOKS = {
    address: { icon: "location", label: "Exact address" },
    street: {
        icon: "trail-sign",
        label: "Middle of the street",
        caveat: "This is only the middle of the street.",
    },
    postcode: {
        icon: "mail",
        label: "Middle of the postcode",
        caveat: "This is only the middle of the postcode.",
    },
    town: {
        icon: "business",
        label: "Town centre only",
        caveat: "This is only the town's centre, so distances may be off.",
    },
};

/** A chosen place in words. Only a saved one that is far from any town has no name. */
export const describePlace = ({ label, precision }) => ({
    label: label || "The spot that you saved",
    detail: PRECISION_LOOKS[precision]?.label,
});

/** What to tell a member about a rough place, and how to better it. Null for an exact one. */
export function describeRoughness({ precision, isApproximate }, { hasMap }) {
    const caveat = isApproximate
        ? "Your phone gave only a rough position, so distances may be off."
        : PRECISION_LOOKS[precision]?.caveat;
    if (!caveat) return null;
    if (hasMap) return `${caveat} Move the pin to the right spot.`;
    if (isApproximate) return `${caveat} Allow precise location and try again.`;
    return `${caveat} For a closer spot, ${precision === "town" ? "try a postcode or " : ""}use your location.`;
}
