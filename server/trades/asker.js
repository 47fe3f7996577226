import { createPhraseBook } from "./phrases.js";
import { GRAMMAR, isBoundary, isFullStop, isJoiner } from "./words.js";

const INTRODUCTIONS = createPhraseBook([...GRAMMAR.introductions].map((phrase) => [phrase, {}]));

const MAX_WORDS_IN_BUSINESS_NAME = 4;

/** The positions from `start` up to the first token that `ends` the run. */
function runFrom(tokens, start, ends) {
    const positions = [];
    for (let at = start; at < tokens.length && !ends(tokens[at], at); at++) positions.push(at);
    return positions;
}

const endsIntroduction = (token) => isJoiner(token) || isFullStop(token) || GRAMMAR.asking.has(token.word);

const opensClause = ({ first }, tokens) =>
    first === 0 || isBoundary(tokens[first - 1]) || GRAMMAR.filler.has(tokens[first - 1].word);

/** "My plumbing firm", as the positions of its words. */
function ownBusinessAt(tokens, start) {
    if (!GRAMMAR.own.has(tokens[start].article)) return [];
    const run = runFrom(tokens, start, (token, at) => isBoundary(token) || (at > start && token.article));
    const name = run.slice(0, MAX_WORDS_IN_BUSINESS_NAME);
    return name.slice(0, name.findLastIndex((at) => GRAMMAR.businesses.has(tokens[at].word)) + 1);
}

/**
 * Leaves out the phrases that only say who is asking: "I'm a florist", "my plumbing firm".
 * The premises can still be the thing worked on, as in "paint my hair salon".
 */
export function withoutAsker(phrases, tokens) {
    const businesses = tokens.map((_, start) => ownBusinessAt(tokens, start));
    const premises = new Set(businesses.map((name) => name.at(-1)));
    const aboutAsker = new Set([
        ...businesses.flat(),
        ...INTRODUCTIONS.findIn(tokens)
            .filter((introduction) => opensClause(introduction, tokens))
            .flatMap(({ last }) => runFrom(tokens, last + 1, endsIntroduction)),
    ]);
    return phrases.filter(
        ({ role, last }) => !aboutAsker.has(last) || (role === "thing" && premises.has(last)),
    );
}
