import { isRare, looksDescribing } from "./english.js";
import { WORK_PHRASES } from "./vocabulary.js";
import { GRAMMAR, isFullStop, isJoiner, opensSetting } from "./words.js";

// A mention is one place where a text speaks of a trade: by a name ("plumber"), by a job, which is an action
// near a thing ("the tap is leaking"), or by a mere hint ("tap").

const MAX_WORDS_INSIDE_JOB = 6;

const positionsOf = ({ first, last }) => Array.from({ length: last - first + 1 }, (_, step) => first + step);

const phraseMention = (phrase) => ({ ...phrase, positions: positionsOf(phrase), between: [] });

function jobMention(action, thing, tokens) {
    const [left, right] = action.first < thing.first ? [action, thing] : [thing, action];
    const between = tokens.slice(left.last + 1, right.first);
    if (left.last >= right.first || between.length > MAX_WORDS_INSIDE_JOB || between.some(isFullStop))
        return [];
    const positions = [...positionsOf(left), ...positionsOf(right)];
    const { trade } = action;
    return { trade, role: "job", first: left.first, last: right.last, positions, between, action, thing };
}

function jobsAmong(phrases, tokens) {
    const things = phrases.filter(({ role }) => role === "thing");
    return things.flatMap((thing) =>
        phrases
            .filter(({ role, trade, job }) => role === "action" && trade === thing.trade && job === thing.job)
            .flatMap((action) => jobMention(action, thing, tokens)),
    );
}

/** In "clean my shop windows" the shop is not what gets cleaned. */
function onlyDescribes({ thing, action, trade }, others, tokens) {
    const next = thing.last + 1;
    const namesTrade = others.some(
        (other) => !other.thing && other.trade === trade && other.last === thing.last,
    );
    if (GRAMMAR.goods.has(tokens[next]?.word)) return true;
    if (namesTrade || next === action.first || tokens[next]?.article) return false;
    return others.some((other) => (other.thing ?? other).first === next);
}

/** In "new headshots for my website" it is not the website that is new. */
function hasCloserObject({ action, thing, between, trade }, phrases) {
    const setting = action.last + 1 + between.findIndex(opensSetting);
    const closer = phrases.filter(
        ({ role, first }) => !["action", "cue"].includes(role) && action.last < first && first < setting,
    );
    return (
        action.first < thing.first && closer.length > 0 && !closer.some((phrase) => phrase.trade === trade)
    );
}

/** "Cleaning" hints at a cleaner, but "chandelier cleaning" is something else. */
function isChangedByNeighbour({ first, last, trade }, phrases, tokens) {
    return [first - 1, last + 1].some(
        (at) =>
            tokens[at] &&
            isRare(tokens[at]) &&
            !looksDescribing(tokens[at]) &&
            !phrases.some(
                (phrase) => phrase.first === at && (phrase.trade === trade || phrase.role === "name"),
            ),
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
    const jobs = jobsAmong(phrases, tokens);
    // A bike hints at a repair, unless it is for hire.
    const hints = WORK_PHRASES.findIn(tokens).some(({ kind }) => kind === "hire") ? [] : withRole("hint");
    const mentions = settle([
        ...names,
        ...jobs.filter(
            (job) => !onlyDescribes(job, [...jobs, ...names], tokens) && !hasCloserObject(job, phrases),
        ),
        ...hints.filter((hint) => !isChangedByNeighbour(hint, phrases, tokens)),
    ]);
    return mentions.filter(
        ({ last }) => tokens[last].takesObject || !GRAMMAR.goods.has(tokens[last + 1]?.word),
    );
}
