import { readFileSync } from "node:fs";
import { load } from "js-yaml";
import { stem } from "porter2";
import { inPlainLetters } from "../spelling.js";

export const VOCABULARY_FOLDER = new URL("vocabulary/", import.meta.url);

export const readVocabularyFile = (name) => load(readFileSync(new URL(name, VOCABULARY_FOLDER), "utf8"));

export const splitList = (list = "") => list.split(/\s*,\s*/).filter(Boolean);

export const GRAMMAR = Object.fromEntries(
    Object.entries(readVocabularyFile("grammar.yaml")).map(([name, list]) => [
        name,
        new Set(splitList(list)),
    ]),
);

const COMMA = ",";
const FULL_STOP = ".";

export function plainWords(text) {
    const plain = inPlainLetters(text)
        .replace(/['’]s\b|['’]/gu, "")
        .replace(/\be-mail/g, "email")
        .replace(/(?<=\p{L}{3})iz(?=e|ing|ation)/gu, "is")
        .replace(/[&+]/g, " and ")
        .replace(/[:/()•|]|\s-\s|[–—]/g, COMMA)
        .replace(/[;!?\n]|\bbut\b/g, FULL_STOP);
    return plain.match(/[\p{L}\p{N}]+|[,.]/gu) ?? [];
}

export const isArticle = (word) => GRAMMAR.definite.has(word) || GRAMMAR.indefinite.has(word);

/**
 * A text's words and punctuation, without case or accents. Articles are folded into their neighbours,
 * so that "fix the tap" and "fix taps" are equally close.
 */
export function tokensOf(text, respell = (word) => word) {
    return plainWords(text).flatMap((written, index, words) => {
        if (isArticle(written)) return [];
        const word = respell(written);
        const article = isArticle(words[index - 1]) ? words[index - 1] : null;
        return { word, stem: stem(word), article, takesObject: isArticle(words[index + 1]) };
    });
}

export const isJoiner = ({ word }) => word === COMMA || GRAMMAR.joiners.has(word);
export const isFullStop = ({ word }) => word === FULL_STOP;
export const opensSetting = ({ word }) => GRAMMAR.settings.has(word);
export const isBoundary = (token) => isJoiner(token) || isFullStop(token) || opensSetting(token);
