import { oneSlipFrom } from "../../spelling.js";
import { hasDigit, lengthOf } from "../readAddress.js";
import { wordKey } from "../words.js";
import { isFree, isUnexplained } from "./evidence.js";

// A shorter name is one slip from dozens of others.
const KEY_LENGTH = { min: 5, max: 24 };
const MAX_TOWN_WORDS = 3;
// Each suspect costs several hundred lookups in an index.
const MAX_SUSPECTS = { towns: 4, streets: 1 };

const isWorthRespelling = ({ key }) =>
    key.length >= KEY_LENGTH.min && key.length <= KEY_LENGTH.max && !hasDigit(key);

/** The phrases worth trying as a misspelt town: those near the end that the best match so far leaves unread. */
export function suspectTowns(query, best) {
    if (best && best.precision !== "town") return [];
    const used = best?.doubt === 0 ? best.used : [];
    const isUnread = ({ first, last }) => [first, last].some((at) => isUnexplained(query, at, used));

    const isBreak = (at, part) => query.words[at]?.part !== part || !isUnexplained(query, at, []);
    const breaksAround = ({ first, last }) =>
        [first - 1, last + 1].filter((at) => isBreak(at, query.words[first].part)).length;

    return query.names
        .filter((phrase) => !phrase.isInStreet && lengthOf(phrase) <= MAX_TOWN_WORDS)
        .filter((phrase) => isWorthRespelling(phrase) && isUnread(phrase))
        .sort((one, other) => breaksAround(other) - breaksAround(one) || other.last - one.last)
        .slice(0, MAX_SUSPECTS.towns);
}

/** Short words stay as they are: "N Oak St" is one letter from "S Oak St" and "N Oak Ct", which are other streets. */
function respellingsOf(street) {
    const words = street.text.split(" ").map(wordKey);
    const [start, end] = [words[0], words.at(-1)].map((word) => (word.length <= 3 ? word : ""));
    return [...oneSlipFrom(street.key)].filter((key) => key.startsWith(start) && key.endsWith(end));
}

/** Readings of the address as a house in a misspelt street, within `area`. */
export function respeltStreets({ words, streets }, readings, area) {
    if (!area) return [];
    const endsWell = ({ last }) =>
        words[last + 1]?.part !== words[last].part ||
        hasDigit(words[last + 1].text) ||
        streets.some((street) => street.last === last);
    return readings
        .filter(({ street, number }) => number && isFree(street, area.used) && isFree(number, area.used))
        .filter(({ street }) => isWorthRespelling(street) && endsWell(street))
        .slice(0, MAX_SUSPECTS.streets)
        .flatMap(({ street, number }) =>
            respellingsOf(street).map((key) => ({ street: { ...street, key }, number, isSlip: true })),
        );
}
