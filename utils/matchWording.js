import { isListed } from "@goodturn/rules/postLife";
import { formatCount } from "./format";
import { awaitsOwnAnswer, isUnderWay } from "./ringWording";

export const MATCH_LOOKS = {
    "two-way": { label: "Two-way match", icon: "swap-horizontal", tone: "green" },
    ring: { label: "Three-way ring", icon: "sync", tone: "purple" },
    "one-way": { label: "One-way match", icon: "arrow-back", tone: "blue" },
};

export const NO_MATCHES_YET = "No matches yet. We check every new swap near you, and they will show here.";

/** A saved copy can outlast the posts in it. */
export const stillOpen = (matches, now) =>
    matches.filter(({ posts }) => posts.every((post) => isListed(post, now)));

/** The line on Home, most pressing part first. It is empty when there is nothing to open. */
export function summariseMatches({ swaps, hasMoreSwaps, rings, now }) {
    const matchCount = swaps.reduce((sum, { total }) => sum + total, 0);
    const toAnswer = rings.filter((ring) => awaitsOwnAnswer(ring, now)).length;
    const underWay = rings.filter((ring) => isUnderWay(ring, now)).length;
    return [
        toAnswer > 0 && `${formatCount(toAnswer, "ring")} to answer`,
        toAnswer === 0 && underWay > 0 && `${formatCount(underWay, "ring")} under way`,
        matchCount > 0 && formatCount(matchCount, "match", "matches"),
        hasMoreSwaps && "More swaps to check",
    ]
        .filter(Boolean)
        .join(" · ");
}
