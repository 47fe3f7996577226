import { withoutAsker } from "./asker.js";
import { describedTrades } from "./cues.js";
import { hasMeaning, isDistinctive, isInVocabulary, respell } from "./english.js";
import { mentionsAmong } from "./mentions.js";
import { isActivity, subjectsOf } from "./subjects.js";
import { TRADE_PHRASES, TRADES, WORK_PHRASES } from "./vocabulary.js";
import { GRAMMAR, isFullStop, isJoiner, tokensOf } from "./words.js";

const LESSON_AFTER = /^(lessons?|class(es)?|courses?|workshops?|masterclass|tuition|teacher|tutor)$/;
const LESSON_BEFORE = /^(learn|teach|lessons?|classes)$/;

const unique = (values) => [...new Set(values)];

function isRuledOut({ first }, tokens, side) {
    const before = tokens[first - 1]?.word;
    // "No plumbing" limits an offer, but "no website yet" is a reason to want one.
    return GRAMMAR.negations.has(before) || (before === "no" && side === "offer");
}

/** Photography lessons are not photography. For a trade that is taught anyway, the two are one. */
function isLesson({ trade, first, last }, tokens) {
    if (TRADES.get(trade).isTaught) return false;
    const before = tokens.slice(0, first);
    const clause = before.slice(before.findLastIndex((token) => isFullStop(token) || isJoiner(token)) + 1);
    return (
        (tokens.slice(last + 1, last + 3).some(({ word, article }) => !article && LESSON_AFTER.test(word)) &&
            !isJoiner(tokens[last + 1])) ||
        clause.some(({ word }) => LESSON_BEFORE.test(word))
    );
}

/** "The floors and toilets" hint at two trades, but together they describe a third. */
const outweighs = ([described], mentions, phrases) =>
    described &&
    mentions.every(
        ({ role, first }) =>
            role === "hint" &&
            phrases.some((phrase) => phrase.trade === described.trade && phrase.first === first),
    );

function tradesOf(mentions, phrases, tokens) {
    const hasMoreThanHints = mentions.some(({ role }) => role !== "hint");
    const trades = mentions
        .filter((mention) => mention.role !== "hint" || !hasMoreThanHints || isActivity(mention, tokens))
        .map((mention) => ({
            id: mention.trade,
            isLesson: isLesson(mention, tokens),
            kinds: unique(phrases.flatMap(({ trade, kind }) => (trade === mention.trade && kind) || [])),
        }));
    return [...new Map(trades.map((trade) => [`${trade.id} ${trade.isLesson}`, trade])).values()];
}

/** Uncommon words, and pairs of common ones ("ice sculpture"), leaving out those that name the work. */
function distinctiveWordsOf(tokens) {
    const work = WORK_PHRASES.findIn(tokens);
    const counts = (at) =>
        at < tokens.length &&
        hasMeaning(tokens[at]) &&
        !work.some(({ first, last }) => first <= at && at <= last);
    return tokens.flatMap((token, at) => [
        ...(counts(at) && isDistinctive(token) ? [token.stem] : []),
        ...(counts(at) && counts(at + 1) ? [[token.stem, tokens[at + 1].stem].sort().join(" ")] : []),
    ]);
}

/**
 * What a text offers or asks for. `side` is "offer" or "want"; a search reads as a want.
 *
 * - `trades`: `{id, isLesson, kinds}` for each trade of the vocabulary, where `kinds` narrows it ("french").
 * - `words`: the stems of the distinctive words of whatever the vocabulary does not know.
 * - `work`: what is to be done with those ("fix", "hire", "clean", "teach"), where the text says.
 * - `stems`: every word with some meaning, which tells apart offers of the same trade.
 */
export function classify(text, side) {
    const tokens = tokensOf(text, respell);
    const listed = TRADE_PHRASES.findIn(tokens);
    const phrases = side === "want" ? withoutAsker(listed, tokens) : listed;
    const subjects = subjectsOf(tokens, mentionsAmong(phrases, tokens));
    const mentions = subjects.flatMap((subject) => subject.mentions);
    const meant = mentions.filter((mention) => !isRuledOut(mention, tokens, side));
    const described = describedTrades(phrases, tokens);
    const trades = tradesOf(outweighs(described, mentions, phrases) ? described : meant, phrases, tokens);

    // Beside a known trade, stray words are mostly detail ("a logo, ideally minimalist").
    const isOwnSubject = (subject) =>
        meant.length === 0 || (side === "offer" && subject.tokens.some((token) => !isInVocabulary(token)));
    const unknown = subjects.filter((subject) => subject.mentions.length === 0 && isOwnSubject(subject));

    return {
        trades,
        words: unique(unknown.flatMap((subject) => distinctiveWordsOf(subject.tokens))),
        work: unique(
            unknown.flatMap((subject) => WORK_PHRASES.findIn(subject.tokens)).map(({ kind }) => kind),
        ),
        stems: unique(tokens.filter(hasMeaning).map(({ stem }) => stem)),
    };
}
