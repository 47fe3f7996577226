import { hasMeaning, isDistinctive } from "./english.js";

const MIN_CUES = 2;

/** How many separate stretches of the text the phrases cover. */
const stretchCount = (phrases) =>
    phrases
        .toSorted((a, b) => a.first - b.first || b.last - a.last)
        .filter(({ first }, index, sorted) => sorted.slice(0, index).every(({ last }) => last < first))
        .length;

/**
 * The trade that a text describes without naming it: "something is scratching in the walls".
 * It takes two of the trade's words, one of them a listed cue, and no other trade may have as many.
 */
export function describedTrades(phrases, tokens) {
    const telling = phrases.filter(({ role, first, last }) => {
        if (role === "action") return isDistinctive(tokens[first]);
        return role === "cue" || first < last || hasMeaning(tokens[first]);
    });
    const cues = new Map(phrases.filter(({ role }) => role === "cue").map((cue) => [cue.trade, cue]));
    const [best, second] = [...cues.values()]
        .map((cue) => ({ ...cue, count: stretchCount(telling.filter(({ trade }) => trade === cue.trade)) }))
        .sort((a, b) => b.count - a.count);
    return best?.count >= MIN_CUES && best.count !== second?.count ? [best] : [];
}
