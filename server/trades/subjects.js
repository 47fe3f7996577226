import { hasMeaning, isInVocabulary, isRare } from "./english.js";
import { GRAMMAR, isBoundary, isFullStop, isJoiner, opensSetting } from "./words.js";

const BEFORE_VERB = new Set(["to", "can", "will", "could", "i", "we", "ill", "help"]);
const COMPLETING = new Set(["to", "of", "in", "with", "on", "about", "from", "by"]);
const PLACING = new Set(["at", "above", "over", "under", "behind", "beside", "near", "outside"]);

/** Cuts a text at punctuation, joiners and prepositions, but never inside a mention's own wording. */
function partsOf(tokens, mentions) {
    const isInsideMention = (token, at) =>
        mentions.some(
            ({ positions, first, last }) =>
                positions.includes(at) || (opensSetting(token) && first < at && at < last),
        );

    const parts = [{ opener: null, tokens: [], mentions: [] }];
    tokens.forEach((token, at) => {
        if (isBoundary(token) && !isInsideMention(token, at)) {
            parts.push({ opener: token, tokens: [], mentions: [] });
        } else {
            parts.at(-1).tokens.push(token);
            parts.at(-1).mentions.push(...mentions.filter((mention) => mention.at === at));
        }
    });
    return parts;
}

function actsOnWhatFollows({ first, last, role }, tokens) {
    const isVerb = tokens[first].takesObject || tokens[last].takesObject;
    const followsSubject = BEFORE_VERB.has(tokens[first - 1]?.word) && !tokens[first].article;
    return isVerb || followsSubject || (role === "name" && tokens[last].word.endsWith("ed"));
}

/** "Photograph my cakes" is about its verb, and "cake photography" about its last word. */
function mainMentions(part, tokens) {
    const mentions = part.mentions.toSorted((a, b) => a.last - b.last);
    const main =
        mentions.slice(0, -1).find((mention) => actsOnWhatFollows(mention, tokens)) ??
        mentions.findLast(({ role }) => role !== "hint") ??
        mentions.find(({ last }) => !mentions.some(({ first }) => first === last + 1));
    return mentions.filter(({ at }) => at === main.at);
}

export const isActivity = ({ last }, tokens) => tokens[last].word.endsWith("ing");

/** After "photos of cakes", "and flowers" goes on with the setting, while "and a logo" asks for more. */
function startsAfresh(part, tokens) {
    const [start] = part.tokens;
    const namesWork = (mention) =>
        (mention.role === "job" || isActivity(mention, tokens)) &&
        !/(er|or|ist|ian)s$/.test(tokens[mention.last].word) &&
        !GRAMMAR.businesses.has(tokens[mention.last + 1]?.word);
    return (
        !["and", "or", ","].includes(part.opener.word) ||
        GRAMMAR.indefinite.has(start?.article) ||
        GRAMMAR.openers.has(start?.word) ||
        part.mentions.some(namesWork)
    );
}

const onlyHints = ({ mentions }) => mentions.every(({ role }) => role === "hint");

/** "Falconry for my yoga retreat" has a subject, though the vocabulary does not know it. */
function hasUnlistedSubject(part, next) {
    if (PLACING.has(next?.opener.word) && onlyHints(next)) return part.tokens.some(hasMeaning);
    if (!["for", "at"].includes(next?.opener.word)) return false;
    if (onlyHints(next)) return part.tokens.some(isRare);
    const isUnlisted = (token) => isRare(token) && !isInVocabulary(token);
    return part.tokens.some(isUnlisted) && GRAMMAR.definite.has(next.tokens[0].article);
}

/** A hint gives way to a firm mention that completes it: "French to English translation". */
const leadsOn = (part, next) =>
    onlyHints(part) &&
    COMPLETING.has(next?.opener.word) &&
    !GRAMMAR.definite.has(next.tokens[0]?.article) &&
    !onlyHints(next);

const settlesSubject = (part, next) =>
    part.mentions.length > 0 ? !leadsOn(part, next) : hasUnlistedSubject(part, next);

/**
 * The parts of a text that say what is offered or wanted, as `{tokens, mentions}`.
 * Whatever only sets the scene ("for my café", "of cakes and flowers") is left out.
 */
export function subjectsOf(tokens, mentions) {
    const parts = partsOf(tokens, mentions);
    const subjects = [];
    let hasSubject = false;
    let isInSetting = false;

    parts.forEach((part, index) => {
        const { opener } = part;
        if (
            !opener ||
            isFullStop(opener) ||
            (isJoiner(opener) && (!isInSetting || startsAfresh(part, tokens)))
        ) {
            hasSubject = false;
        }
        isInSetting = hasSubject;
        if (isInSetting) return;

        subjects.push({ tokens: part.tokens, mentions: mainMentions(part, tokens) });
        hasSubject = settlesSubject(part, parts[index + 1]);
    });
    return subjects;
}
