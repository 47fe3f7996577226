import { classify } from "./classify.js";
import { TRADES } from "./vocabulary.js";

// An offer fits a want when the two have a key in common, which an index can look up.
// A key is "basis:topic:kind". The basis says how sure the fit is.

const STRENGTHS = { trade: 3, word: 2, neighbour: 1 };

const ANY_KIND = "*";
const NO_KIND = "-";

// An offer of "French lessons" suits a want of French or of no language in particular.
// An offer that names no language suits them all.
const KIND_KEYS = {
    offer: (kinds) => [NO_KIND, ...(kinds.length > 0 ? kinds : [ANY_KIND])],
    want: (kinds) => (kinds.length > 0 ? [ANY_KIND, ...kinds] : [NO_KIND]),
};

/** The keys of a text's classification, on the side it was read for. */
export function keysOf({ trades, words, work }, side) {
    const keys = (basis, topic, kinds) => KIND_KEYS[side](kinds).map((kind) => `${basis}:${topic}:${kind}`);
    const tradeKeys = trades.flatMap(({ id, isLesson, kinds }) => {
        if (isLesson) return keys("trade", `${id}/lessons`, kinds);
        const neighbours = side === "offer" ? TRADES.get(id).covers : [id];
        return [...keys("trade", id, kinds), ...neighbours.flatMap((other) => keys("neighbour", other, []))];
    });
    return [...new Set([...tradeKeys, ...words.flatMap((word) => keys("word", word, work))])];
}

/** What is stored with a swap so that it can be matched. */
export function readSwap({ offerText, wantText }) {
    const offer = classify(offerText ?? "", "offer");
    const want = classify(wantText ?? "", "want");
    return {
        offerKeys: keysOf(offer, "offer"),
        wantKeys: keysOf(want, "want"),
        offerStems: offer.stems,
        wantStems: want.stems,
    };
}

const strengthOfKey = (key) => STRENGTHS[key.slice(0, key.indexOf(":"))];

const sharedKeys = (giver, receiver) => giver.offerKeys.filter((key) => receiver.wantKeys.includes(key));

/** How surely one swap's offer meets another's want, where 0 is not at all. */
export const fitOf = (giver, receiver) => Math.max(0, ...sharedKeys(giver, receiver).map(strengthOfKey));

export const sharedWordCount = (giver, receiver) =>
    giver.offerStems.filter((stem) => receiver.wantStems.includes(stem)).length;

/** What passes from giver to receiver, such as "bookkeeping", or null when only their own words say it. */
export function tradeLabelOf(giver, receiver) {
    const [best] = sharedKeys(giver, receiver).sort((a, b) => strengthOfKey(b) - strengthOfKey(a));
    const [basis, topic] = best.split(":");
    if (basis !== "trade") return null;
    const [id, lessons] = topic.split("/");
    return lessons ? `lessons in ${TRADES.get(id).label}` : TRADES.get(id).label;
}
