import { streetCoresIn } from "./streetWords.js";
import { houseNumberKey, wordKey, wordsOf } from "./words.js";

// The end of an address says where it is, so a longer one loses its start.
const MAX_WORDS = 24;
const MAX_NAME_WORDS = 6;
const MAX_CODE_WORDS = 3;

export const hasDigit = (text) => /\d/.test(text);

export const overlaps = (one, other) => one.first <= other.last && other.first <= one.last;

export const covers = (outer, inner) => outer.first <= inner.first && inner.last <= outer.last;

export const lengthOf = ({ first, last }) => last - first + 1;

/** Full postcodes that postal files list only by their first part, with the countries that write them so. */
const WIDER_CODES = [
    [/^(\d{5})\d{4}$/, "$1", ["US"]],
    [/^(\d{5})\d{3}$/, "$1000", ["BR"]],
    [/^(\d{4})[a-z]{2}$/, "$1", ["NL"]],
    [/^([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}$/, "$1", ["GB", "GG", "IM", "JE"]],
    [/^([a-z]\d[a-z])\d[a-z]\d$/, "$1", ["CA"]],
    [/^([a-z]\d[\dw])[a-z][a-z\d]{3}$/, "$1", ["IE"]],
    // A spreadsheet drops leading zeros, in any country.
    [/^0+(\d{3,})$/, "$1"],
];

function widerCodeOf(code) {
    const [form, part, countries] = WIDER_CODES.find(([pattern]) => pattern.test(code)) ?? [];
    return { key: form ? code.replace(form, part) : code, countries };
}

function isInStreet(phrase, words, streets) {
    // "St" may end one name or start the next, as in "Broadway St Paul".
    const name = phrase.text.startsWith("st ") ? { ...phrase, first: phrase.first + 1 } : phrase;
    // A town may sound like a street, as Federal Way does, but it has no house number.
    const isNumbered = phrase.first === 1 && /^\d{1,3}[a-z]?$/.test(words[0].text);
    return streets.some((street) => overlaps(street, name) && (isNumbered || !covers(phrase, street)));
}

function phrasesOf(words, streets) {
    const phrases = [];
    for (const [first, { part }] of words.entries()) {
        for (let last = first; words[last]?.part === part && last < first + MAX_NAME_WORDS; last += 1) {
            const texts = words.slice(first, last + 1).map(({ text }) => text);
            const phrase = { first, last, text: texts.join(" "), key: texts.map(wordKey).join("") };
            phrases.push({ ...phrase, isInStreet: isInStreet(phrase, words, streets) });
        }
    }
    return phrases;
}

const isCode = (phrase) => lengthOf(phrase) <= MAX_CODE_WORDS && hasDigit(phrase.text);

const isHouseNumber = ({ text }) => /^\d+[a-z]?( \d+[a-z]?)?( [a-z]| bis| ter)?$/.test(text);

/**
 * Splits an address into every run of words that could be a name, a postcode or a house number.
 * Countries order these differently, so the gazetteer, not a grammar, decides which is which.
 * The longest names come first.
 */
export function readAddress(address) {
    const words = address
        .split(/[,;\n،、，]|\s[-–—]\s/)
        .flatMap((part, index) => wordsOf(part).map((text) => ({ text, part: index })))
        .slice(-MAX_WORDS);

    const streets = [...new Set(words.map(({ part }) => part))].flatMap((part) => {
        const start = words.findIndex((word) => word.part === part);
        const texts = words.filter((word) => word.part === part).map(({ text }) => text);
        return streetCoresIn(texts).map(([first, last]) => ({
            part,
            first: start + first,
            last: start + last,
        }));
    });
    const phrases = phrasesOf(words, streets);
    const numbers = phrases.filter(isHouseNumber);
    const names = phrases.filter(
        (phrase) =>
            phrase.key.length > 1 &&
            /\D/.test(phrase.key) &&
            !numbers.some((number) => covers(number, phrase)),
    );

    return {
        words,
        streets,
        names: names.sort((one, other) => lengthOf(other) - lengthOf(one)),
        codes: phrases.filter(isCode).map((phrase) => {
            const key = phrase.text.replaceAll(" ", "");
            return { ...phrase, key, wider: widerCodeOf(key) };
        }),
        numbers: numbers.map((phrase) => ({ ...phrase, key: houseNumberKey(phrase.text) })),
    };
}
