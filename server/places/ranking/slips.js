import { hasDigit, lengthOf } from "../readAddress.js";
import { isUnexplained } from "./evidence.js";

// A shorter name is one slip from dozens of others.
const KEY_LENGTH = { min: 5, max: 24 };
const MAX_WORDS = 3;
const MAX_PHRASES = 4;

/** The phrases worth trying as a misspelt town: those near the end that the best match so far leaves unread. */
export function suspectPhrases(query, best) {
    if (best && best.precision !== "town") return [];
    const used = best && best.doubt === 0 ? best.used : [];
    const isUnread = ({ first, last }) => [first, last].some((at) => isUnexplained(query, at, used));
    const fitsAName = (phrase) =>
        phrase.key.length >= KEY_LENGTH.min &&
        phrase.key.length <= KEY_LENGTH.max &&
        lengthOf(phrase) <= MAX_WORDS;

    const isBreak = (at, part) => query.words[at]?.part !== part || !isUnexplained(query, at, []);
    const breaksAround = ({ first, last }) =>
        [first - 1, last + 1].filter((at) => isBreak(at, query.words[first].part)).length;

    return query.names
        .filter(
            (phrase) => !phrase.isInStreet && !hasDigit(phrase.key) && fitsAName(phrase) && isUnread(phrase),
        )
        .sort((one, other) => breaksAround(other) - breaksAround(one) || other.last - one.last)
        .slice(0, MAX_PHRASES);
}
