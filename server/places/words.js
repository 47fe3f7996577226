import { inPlainLetters } from "../spelling.js";

// The gazetteer stores keys made here. Changing how one is made means importing every file again.

/** Each short form, with the words that people write it for. */
const LONG_FORMS = {
    st: "saint sankt sint street",
    ste: "sainte",
    mt: "mount",
    ft: "fort",
    pt: "point",
    n: "north",
    s: "south",
    e: "east",
    w: "west",
    ne: "northeast",
    nw: "northwest",
    se: "southeast",
    sw: "southwest",
    ave: "avenue avenida avda av",
    bch: "beach",
    blvd: "boulevard bd",
    cir: "circle",
    cres: "crescent",
    ct: "court",
    dr: "drive",
    expy: "expressway",
    gdns: "gardens",
    hts: "heights",
    hwy: "highway",
    ln: "lane",
    pde: "parade",
    pkwy: "parkway",
    pl: "place",
    rd: "road",
    spgs: "springs",
    sq: "square",
    ter: "terrace tce",
    tpke: "turnpike",
    trl: "trail",
    on: "upon",
};

const ORDINALS = [
    "first",
    "second",
    "third",
    "fourth",
    "fifth",
    "sixth",
    "seventh",
    "eighth",
    "ninth",
    "tenth",
];

const SHORT_FORMS = new Map([
    ...Object.entries(LONG_FORMS).flatMap(([short, longs]) => longs.split(" ").map((long) => [long, short])),
    ...ORDINALS.map((ordinal, index) => [ordinal, String(index + 1)]),
]);

/** Lower-case words, without accents or punctuation. */
export function wordsOf(text) {
    // Most of the million names that are loaded at the first start need none of the slow steps.
    if (/^[\w .'-]*$/.test(text)) return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
    return inPlainLetters(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** One spelling for a word's many: "Mühlenstraße", "Muehlenstr." and "Muhlenstrasse" agree, as do "5th" and "5". */
export const wordKey = (word) =>
    SHORT_FORMS.get(word) ?? word.replace(/(?<=st)r(ass?e)?$|(?<=\d)(st|nd|rd|th)$|(?<=[aou])e/g, "");

/** A name as it is looked up. It has no spaces, since people disagree on "De Land" and "DeLand". */
export const nameKey = (name) => wordsOf(name).map(wordKey).join("");

/** A postcode without spaces, a country prefix ("L-1111") or a delivery office ("75303 CEDEX 07"). */
export const postcodeKey = (postcode) =>
    wordsOf(postcode.replace(/^[a-z]{1,2}[- ](?=\d{4})|(?<=^\d{5})( [a-z].*|-\d{4})$/gi, "")).join("");

/** "22 A" is "22a", but "1-3" is not "13". */
export const houseNumberKey = (number) =>
    wordsOf(number)
        .join("-")
        .replace(/-(?=\D)/g, "");
