import { readdirSync } from "node:fs";
import { createPhraseBook } from "./phrases.js";
import { readVocabularyFile, splitList, VOCABULARY_FOLDER } from "./words.js";

const SHARED_LISTS = readVocabularyFile("lists.yaml");

function entriesOf(list) {
    return splitList(list).flatMap((entry) => {
        if (!entry.startsWith("$")) return entry;
        if (!SHARED_LISTS[entry.slice(1)]) throw new Error(`The vocabulary has no list named ${entry}.`);
        return splitList(SHARED_LISTS[entry.slice(1)]);
    });
}

const synonymsOf = (entry) => entry.split("/");

const meaning = (list, value) =>
    entriesOf(list)
        .flatMap(synonymsOf)
        .map((phrase) => [phrase, value]);

function phrasesOfTrade([trade, { names, hints, cues, jobs = [], kinds }]) {
    return [
        ...meaning(names, { trade, role: "name" }),
        ...meaning(hints, { trade, role: "hint" }),
        ...meaning(cues, { trade, role: "cue" }),
        ...jobs.flatMap((line) => {
            const job = line.split(/\s\+\s/);
            const [actions, things] = job;
            return [
                ...meaning(actions, { trade, role: "action", job }),
                ...meaning(things, { trade, role: "thing", job }),
            ];
        }),
        ...entriesOf(kinds).flatMap((kind) =>
            meaning(kind, { trade, role: "kind", kind: synonymsOf(kind)[0] }),
        ),
    ];
}

const DEFINITIONS = readdirSync(new URL("sectors/", VOCABULARY_FOLDER)).flatMap((file) =>
    Object.entries(readVocabularyFile(`sectors/${file}`)),
);

/** By id. `covers` names the neighbouring trades whose work this one usually takes on too. */
export const TRADES = new Map(
    DEFINITIONS.map(([id, { label, covers, taught = false }]) => [
        id,
        { label, covers: splitList(covers), isTaught: taught },
    ]),
);

export const TRADE_PHRASES = createPhraseBook(DEFINITIONS.flatMap(phrasesOfTrade));

/** What can be done with a thing that no trade lists: a kiln can be fixed, hired, cleaned or taught. */
export const WORK_PHRASES = createPhraseBook(
    ["fix", "hire", "clean", "teach"].flatMap((kind) => meaning(`$${kind}`, { kind })),
);
