import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";
import { queueReport } from "./queueReport.js";

// Everyday words of shops and kitchens that the library's list would take for something else.
const TRADE_WORDS = [
    "assort",
    "cumin",
    "cummerbund",
    "cumquat",
    "pussy willow",
    "rapeseed",
    "shiitake",
    "spotted dick",
    "tit for tat",
];

const { blacklistedTerms, whitelistedTerms } = englishDataset.build();

const matcher = new RegExpMatcher({
    blacklistedTerms,
    whitelistedTerms: [...whitelistedTerms, ...TRADE_WORDS],
    ...englishRecommendedTransformers,
});

function doubtfulWordsIn(post) {
    const matches = Object.keys(POST_LENGTHS).flatMap((field) => matcher.getAllMatches(post[field] ?? ""));
    const words = matches.map(
        (match) => englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata.originalWord,
    );
    return [...new Set(words)].sort();
}

/** Asks a moderator to look at a post with doubtful words. It stays listed, since a filter is often wrong. */
export async function screenWords(context, post, transaction) {
    const words = doubtfulWordsIn(post);
    if (words.length === 0) return;

    const finding = { reporterId: null, targetType: "post", note: `Possible match for: ${words.join(", ")}` };
    const isKnown = await context.db.Report.count({ where: { ...finding, targetId: post.id }, transaction });
    if (!isKnown) await queueReport(context, post, { ...finding, reason: "offensive" }, transaction);
}
