/** Puts a locale's own digits, marks and spaces into ASCII. With no `locale`, the phone's own applies. */
export function plainFigures(text, locale) {
    const digits = [...(9876543210).toLocaleString(locale, { useGrouping: false })].reverse();
    return [...text.normalize("NFKC")]
        .map((character) => (digits.includes(character) ? digits.indexOf(character) : character))
        .join("")
        .replace(/[\u061c\u200e\u200f]/g, "")
        .replace(/[٫٬’]/g, (mark) => ({ "٫": ".", "٬": ",", "’": "'" })[mark]);
}
