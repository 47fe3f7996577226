import { groupBy } from "../groupBy.js";
import { GRAMMAR, tokensOf } from "./words.js";

const DROPPED_LETTER = /(?<![aeiou])[ey]$/;
const ENDING = /^[^aeiou]?(s|i?es|i?ed|ing|[eo]rs?|(at)?ions?|e?ments?|als?)$/;

/** A listed word stands for its longer forms only: "book" finds "books", but "books" never finds "book". */
function isFormOf(listed, { word, stem }) {
    if (word === listed.word) return true;
    const root = listed.word.replace(DROPPED_LETTER, "");
    return stem === listed.stem && word.startsWith(root) && ENDING.test(word.slice(root.length));
}

function fits(listed, token) {
    if (!token || !isFormOf(listed, token)) return false;
    if (listed.takesObject && !token.takesObject) return false;
    if (!listed.article) return true;
    // An article marks a noun, so "a tire" is not found in "our tired logo".
    if (token.word !== listed.word && !token.word.endsWith("s")) return false;
    return GRAMMAR.definite.has(listed.article)
        ? GRAMMAR.definite.has(token.article)
        : Boolean(token.article);
}

/** Indexes `[phrase, meaning]` pairs by their first word, so that a text is read in one pass. */
export function createPhraseBook(entries) {
    const phrases = [...groupBy(entries, ([phrase]) => [phrase])].map(([phrase, pairs]) => ({
        pattern: tokensOf(phrase),
        meanings: pairs.map(([, meaning]) => meaning),
    }));
    const byFirstStem = groupBy(phrases, ({ pattern }) => [pattern[0].stem]);

    return {
        words: phrases.flatMap(({ pattern }) => pattern),

        /** Each meaning found in the tokens, with the positions of its `first` and `last` word. */
        findIn: (tokens) =>
            tokens.flatMap(({ stem }, first) =>
                (byFirstStem.get(stem) ?? [])
                    .filter(({ pattern }) => pattern.every((word, step) => fits(word, tokens[first + step])))
                    .flatMap(({ pattern, meanings }) =>
                        meanings.map(({ trade, role, job, kind }) => ({
                            trade,
                            role,
                            job,
                            kind,
                            first,
                            last: first + pattern.length - 1,
                        })),
                    ),
            ),
    };
}
