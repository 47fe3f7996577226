import { CATEGORY_LABELS } from "@goodturn/rules/members";
import { stem } from "porter2";
import { classify } from "../classify.js";
import { isRealWord } from "../english.js";
import { keysOf } from "../fit.js";
import { TRADE_PHRASES } from "../vocabulary.js";
import { isArticle, isBoundary, plainWords, tokensOf } from "../words.js";
import { slipTermsOf } from "./typos.js";

// A record is found by its terms, which are stored as a tsvector: its words, their stems, "#trade" for each of
// its trades, and "~slips" for each word that no dictionary holds.

// PostgreSQL refuses a term of more than 2 kB.
const MAX_WORD_LENGTH = 40;

const clipped = (word) =>
    word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join("") : word;

/** Only letters and digits, so no member's text can be read as a tsquery's operator. */
export const wordsOf = (text) =>
    plainWords(text)
        .filter((word) => !/^[,.]$/.test(word))
        .map(clipped);

export const isSmallWord = (word) => isArticle(word) || isBoundary({ word });

const tradeTermsIn = (keys) =>
    keys.filter((key) => key.startsWith("trade:")).map((key) => `#${key.split(":")[1]}`);

export const tradeTermsOf = (classification, side) => tradeTermsIn(keysOf(classification, side));

const tradeTermsFor = (text, side) => tradeTermsOf(classify(text, side), side);

export const quoted = (term) => `'${term}'`;

function vectorOf(texts, tradeTerms) {
    const words = [...new Set(wordsOf(texts.join("\n")))].filter((word) => !isSmallWord(word));
    const terms = words.flatMap((word) => [word, stem(word), ...(isRealWord(word) ? [] : slipTermsOf(word))]);
    return [...new Set([...terms, ...tradeTerms])].map(quoted).join(" ");
}

/** `swap` is what `readSwap` made of the post. A share has no trade: a box of books is not bookkeeping. */
export const termsOfPost = ({ type, title, description, offerText, wantText, quantity }, swap) =>
    vectorOf(
        [title, description, offerText, wantText, quantity],
        type === "help" ? tradeTermsFor(title, "want") : tradeTermsIn([...swap.offerKeys, ...swap.wantKeys]),
    );

export function termsOfBusiness({ businessName, displayName, category, servicesOffered = "" }) {
    // "Hart Plumbing" names a trade, but "Corner Books" only hints at one.
    const named = TRADE_PHRASES.findIn(tokensOf(businessName)).filter(({ role }) => role === "name");
    return vectorOf(
        [businessName, displayName, CATEGORY_LABELS[category], servicesOffered],
        [...named.map(({ trade }) => `#${trade}`), ...tradeTermsFor(servicesOffered, "offer")],
    );
}
