import { stem } from "porter2";
import { oneSlipFrom } from "../../spelling.js";
import { isRealWord } from "../english.js";
import { TRADE_PHRASES } from "../vocabulary.js";

// Corrections come from the dictionary and the vocabulary, never from what members wrote, so they give nothing away.

const MIN_OPENING_LENGTH = 5;

const isForgivable = (word) => /^\p{L}{4,20}$/u.test(word);

const LISTED_OPENINGS = new Set(
    TRADE_PHRASES.words.flatMap(({ word }) =>
        [...word].map((_, at) => word.slice(0, at + 1)).slice(MIN_OPENING_LENGTH - 1),
    ),
);

/** A name and its misspelling share one of these: the word with at most one letter dropped. */
export function slipTermsOf(word) {
    if (!isForgivable(word)) return [];
    const letters = [...word];
    return [word, ...letters.map((_, at) => letters.toSpliced(at, 1).join(""))].map((slip) => `~${slip}`);
}

/** "Chars" may be meant for "chairs", but whoever types "cake" does not mean "take". */
function mayBeMistyped(word) {
    const isOfTrade = [word, word.replace(/s$/, "")].some((form) => LISTED_OPENINGS.has(form));
    return isForgivable(word) && (!isRealWord(word) || (word.length > 4 && !isOfTrade));
}

/** The terms that a mistyped word may have meant. */
export const correctionsOf = (word) =>
    mayBeMistyped(word) ? [...[...oneSlipFrom(word)].filter(isRealWord).map(stem), ...slipTermsOf(word)] : [];

/** The same for a word that is still being typed: "bookee" is on its way to "bookkeeper". */
export const openingsNear = (word) =>
    mayBeMistyped(word) ? [...oneSlipFrom(word)].filter((spelling) => LISTED_OPENINGS.has(spelling)) : [];
