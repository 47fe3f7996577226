import { stem } from "porter2";
import { classify } from "../classify.js";
import { hasMeaning, isRealWord, respell } from "../english.js";
import { TRADE_PHRASES } from "../vocabulary.js";
import { GRAMMAR, tokensOf } from "../words.js";
import { isSmallWord, quoted, tradeTermsOf, wordsOf } from "./terms.js";
import { correctionsOf, openingsNear } from "./typos.js";

// Each correction costs a look in the index, and a long search could have hundreds.
const MAX_WORDS_CORRECTED = 5;

// Two words are more often a name and a trade, where the name is the point.
const MIN_SENTENCE_WORDS = 3;

const joined = (operator) => (operands) => `(${[...new Set(operands)].join(operator)})`;
const allOf = joined(" & ");
const anyOf = joined(" | ");

/** Small words count only on their own, since "for" may be on its way to "forklift". */
function wordsToFind(text) {
    const words = wordsOf(text);
    const telling = words.filter((word) => !isSmallWord(word) && !GRAMMAR.openers.has(word));
    return telling.length > 0 ? telling : words.slice(-1);
}

/** What a search says beyond its trades: "Priya" in "Priya books", and "French" in "French lessons". */
function wordsBeyond(trades, tokens) {
    const phrases = TRADE_PHRASES.findIn(tokens).filter(({ trade }) => trades.some(({ id }) => id === trade));
    const beyond = tokens.filter((token, at) => {
        const roles = phrases.filter(({ first, last }) => first <= at && at <= last).map(({ role }) => role);
        return hasMeaning(token) && (roles.length === 0 || roles.includes("kind"));
    });
    return beyond.flatMap(({ word }) => wordsOf(word));
}

/**
 * The tsquery for a search, or null if it holds no word. A record fits if it has every word, or if it has the
 * search's trades and the words beyond them. `forgives(word)` says which may be mistyped.
 */
export function queryOf(text, { isTyping = true, forgives = () => false } = {}) {
    const words = wordsToFind(text);
    if (words.length === 0) return null;
    const lastWord = wordsOf(text).at(-1);

    function formsOf(word) {
        const isCorrected = words.length <= MAX_WORDS_CORRECTED && forgives(word);
        const whole = [word, stem(word), ...(isCorrected ? correctionsOf(word) : [])].map(quoted);
        if (!isTyping || word !== lastWord) return anyOf(whole);
        const openings = [word, ...(isCorrected ? openingsNear(word) : [])];
        return anyOf([...whole, ...openings.map((opening) => `${quoted(opening)}:*`)]);
    }

    const byWords = allOf(words.map(formsOf));
    const wanted = classify(text, "want");
    if (wanted.trades.length === 0) return byWords;
    const beyond = wordsBeyond(
        wanted.trades,
        tokensOf(text, (word) => (forgives(word) ? respell(word) : word)),
    );
    return anyOf([byWords, allOf([...tradeTermsOf(wanted, "want").map(quoted), ...beyond.map(formsOf)])]);
}

export const forgivingQueryOf = (text) => queryOf(text, { forgives: () => true });

/** What a sentence asks for, without its detail: the website in "a simple website for my café". */
export function gistQueryOf(text) {
    if (wordsOf(text).length < MIN_SENTENCE_WORDS) return null;
    const wanted = classify(text, "want");
    const subjects = [
        ...tradeTermsOf(wanted, "want").map((term) => [term]),
        ...wanted.words.map((stems) => stems.split(" ")),
    ];
    return subjects.length > 0 ? anyOf(subjects.map((terms) => allOf(terms.map(quoted)))) : null;
}

/** A saved search raises notices, so it is stricter: "car" is a whole word, and does not stand for "carpet". */
export const standingQueryOf = (text) =>
    queryOf(text, {
        isTyping: !isRealWord(wordsOf(text).at(-1)),
        forgives: (word) => word.length > 4 && !isRealWord(word),
    });

/** The same query over an index whose terms start with their area, as `terms_in_area` writes them. */
export const inAreas = (query, areas) =>
    anyOf(areas.map((area) => query.replace(/'([^']+)'/g, (_, term) => `'${area}${term}'`)));
