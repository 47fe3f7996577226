// Letters that Unicode does not split into a plain one and an accent.
const PLAIN_LETTERS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ð: "d", þ: "th", ı: "i", ħ: "h" };

const ALPHABET = [..."abcdefghijklmnopqrstuvwxyz"];

/** Lower case without accents. The gazetteer's stored keys are made with it. */
export const inPlainLetters = (text) =>
    text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\p{M}ʻʼ]/gu, "")
        .replace(/[ßæœøłđðþıħ]/g, (letter) => PLAIN_LETTERS[letter]);

/** Every other spelling with one letter added, dropped, changed, or swapped with the next. */
export function oneSlipFrom(word) {
    const spellings = new Set();
    for (let at = 0; at <= word.length; at += 1) {
        const [head, tail] = [word.slice(0, at), word.slice(at)];
        spellings.add(head + tail.slice(1)).add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
        for (const letter of ALPHABET) spellings.add(head + letter + tail).add(head + letter + tail.slice(1));
    }
    spellings.delete(word);
    return spellings;
}
