import { groupBy } from "../groupBy.js";
import { hasMeaning, isRare, looksDescribing } from "./english.js";
import { WORK_PHRASES } from "./vocabulary.js";
import { GRAMMAR, isFullStop, isJoiner, opensSetting } from "./words.js";

// A mention is one place where a text speaks of a trade: by a name ("plumber"), by a job, which is an action
// near a thing ("the tap is leaking"), or by a mere hint ("tap").

const MAX_WORDS_INSIDE_JOB = 6;
const VERB_ENDING = /(ed|ing)$/;

const positionsOf = ({ first, last }) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

const phraseMention = (phrase) => ({ ...phrase, positions: positionsOf(phrase), between: [] });

const wordsBetween = (one, other) => Math.max(one.first - other.last, other.first - one.last) - 1;

function jobMention(action, thing, tokens) {
    const [left, right] = action.first < thing.first ? [action, thing] : [thing, action];
    const between = tokens.slice(left.last + 1, right.first);
    if (between.some(isFullStop)) return [];
    const positions = [...positionsOf(left), ...positionsOf(right)];
    const { trade } = action;
    return { trade, role: "job", first: left.first, last: right.last, positions, between, action, thing };
}

function jobsAmong(phrases, tokens) {
    const actionsByJob = groupBy(
        phrases.filter(({ role }) => role === "action"),
        ({ job }) => [job],
    );
    return phrases
        .filter(({ role }) => role === "thing")
        .flatMap((thing) =>
            (actionsByJob.get(thing.job) ?? [])
                .filter(
                    (action) =>
                        wordsBetween(action, thing) >= 0 &&
                        wordsBetween(action, thing) <= MAX_WORDS_INSIDE_JOB,
                )
                .flatMap((action) => jobMention(action, thing, tokens)),
        );
}

/** In "clean my shop windows" the shop is not what gets cleaned. `starts` are where names and things begin. */
function onlyDescribes({ thing, action, trade }, { names, starts }, tokens) {
    const next = thing.last + 1;
    if (GRAMMAR.goods.has(tokens[next]?.word)) return true;
    if (next === action.first || tokens[next]?.article || !starts.has(next)) return false;
    return !names.some((name) => name.trade === trade && name.last === thing.last);
}

/** In "new headshots for my website" it is not the website that is new. */
function hasCloserObject({ action, thing, between, trade }, objectsByStart) {
    const closer = between
        .slice(0, Math.max(0, between.findIndex(opensSetting)))
        .flatMap((_, step) => objectsByStart.get(action.last + 1 + step) ?? []);
    return (
        action.first < thing.first && closer.length > 0 && !closer.some((phrase) => phrase.trade === trade)
    );
}

function likelyJobs(phrases, names, tokens) {
    const jobs = jobsAmong(phrases, tokens);
    const starts = new Set([...names, ...jobs.map(({ thing }) => thing)].map(({ first }) => first));
    const objects = groupBy(
        phrases.filter(({ role }) => !["action", "cue"].includes(role)),
        ({ first }) => [first],
    );
    return jobs.filter(
        (job) => !onlyDescribes(job, { names, starts }, tokens) && !hasCloserObject(job, objects),
    );
}

/** Two nouns, as in "shelf space". In "boiler keeps" or "borders dug" one of the two shows a verb by its ending. */
const formCompound = (left, right) =>
    !right.article && !right.takesObject && !left.word.endsWith("s") && !/(s|ing|nt)$/.test(right.word);

/** "Cleaning" hints at a cleaner and "shelf" at a handyman, but "clock cleaning" and "shelf space" do not. */
function isChangedByNeighbour({ first, last, trade }, phrases, tokens) {
    const isForeign = (at) =>
        tokens[at] &&
        hasMeaning(tokens[at]) &&
        !looksDescribing(tokens[at]) &&
        !phrases.some(
            (phrase) =>
                phrase.first <= at && at <= phrase.last && (phrase.trade === trade || phrase.role === "name"),
        );
    const isSpecific = (at) =>
        isRare(tokens[at]) ||
        (VERB_ENDING.test(tokens[last].word) &&
            phrases.some((phrase) => phrase.role === "thing" && phrase.last === at));

    return (
        [first - 1, last + 1].some((at) => isForeign(at) && isSpecific(at)) ||
        (isForeign(last + 1) && formCompound(tokens[last], tokens[last + 1]))
    );
}

const spansList = ({ between }) => between.some(isJoiner);

function precedenceOf(mention) {
    if (mention.role === "hint") return 3;
    if (spansList(mention)) return 2;
    return mention.positions.length === 1 ? 1 : 0;
}

const surestFirst = (a, b) =>
    precedenceOf(a) - precedenceOf(b) ||
    a.between.length - b.between.length ||
    b.positions.length - a.positions.length;

const leadsWithAction = ({ action, thing }) => action.first < thing.first;

/** "Carpet and window cleaning" uses one action twice. "Painting and furniture assembly" does not. */
function continuesList(job, owner) {
    if (owner.role !== "job" || leadsWithAction(job) !== leadsWithAction(owner)) return false;
    const added = leadsWithAction(job) ? job.between.slice(owner.between.length) : job.between;
    return !added.some(opensSetting);
}

/** Gives each word to the surest mention that wants it. `at` is the first word that a mention has to itself. */
function settle(candidates) {
    const owners = new Map();
    const mentions = [];
    for (const candidate of candidates.toSorted(surestFirst)) {
        const free = candidate.positions.filter((at) => !owners.has(at));
        const rivals = candidate.positions.flatMap((at) => owners.get(at) ?? []);
        const twin = rivals.find((rival) => free.length === 0 && surestFirst(rival, candidate) === 0);
        const isShared = free.length > 0 && spansList(candidate);

        if (twin && String(twin.positions) === String(candidate.positions)) {
            mentions.push({ ...candidate, at: twin.at });
        } else if (rivals.every((rival) => isShared && continuesList(candidate, rival))) {
            const mention = { ...candidate, at: free[0] };
            mentions.push(mention);
            free.forEach((at) => owners.set(at, mention));
        } else if (!spansList(candidate) && rivals.every(({ trade }) => trade === candidate.trade)) {
            free.forEach((at) => owners.set(at, rivals[0]));
        }
    }
    return mentions;
}

/** The mentions that these vocabulary phrases make. */
export function mentionsAmong(phrases, tokens) {
    const withRole = (wanted) => phrases.filter(({ role }) => role === wanted).map(phraseMention);
    const names = withRole("name");
    // A bike hints at a repair, unless it is for hire.
    const hints = WORK_PHRASES.findIn(tokens).some(({ kind }) => kind === "hire") ? [] : withRole("hint");
    const mentions = settle([
        ...names,
        ...likelyJobs(phrases, names, tokens),
        ...hints.filter((hint) => !isChangedByNeighbour(hint, phrases, tokens)),
    ]);
    return mentions.filter(
        ({ last }) => tokens[last].takesObject || !GRAMMAR.goods.has(tokens[last + 1]?.word),
    );
}
