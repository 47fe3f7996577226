import { decimalsOf, toDecimal } from "./money.js";
import { plainFigures } from "./plainFigures.js";

// Amounts as people type them. With no `locale`, the phone's own applies. Its habits are read from formatted
// samples, because Hermes has no `formatToParts` on iOS.

const OTHER_MARK = { ".": ",", ",": "." };

// What stands before the figure, the figure, and what follows it. "12,-" is a round sum.
const TYPED_AMOUNT = /^(\D*?)([.,]?\d(?:[\d.,' ]*\d)?)(?:[.,][-–]*)?(\D*)$/;

const decimalMarkOf = (locale) => plainFigures((1.5).toLocaleString(locale), locale)[1];

const signIn = (text) => text.replace(/[\d\s.,]/g, "").toUpperCase();

function isSignOf(currency, text, locale) {
    const sample = (tag, currencyDisplay) =>
        plainFigures((1).toLocaleString(tag, { style: "currency", currency, currencyDisplay }), tag);
    return [locale, "en"].some((tag) =>
        ["symbol", "narrowSymbol", "code"].some((display) => signIn(sample(tag, display)) === signIn(text)),
    );
}

/** The digits on each side of `mark`, if the figure makes sense with it as the decimal mark. India groups in twos. */
function splitAt(mark, figure) {
    const [whole, fraction = "", ...extra] = figure.split(mark);
    const isWhole = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{3}\2)*\d{3}|[1-9]\d?(,\d\d)+,\d{3})$/.test(whole);
    return isWhole && /^\d*$/.test(fraction) && extra.length === 0
        ? { whole: whole.replace(/\D/g, ""), fraction }
        : null;
}

/** An amount as its field shows it, which `readAmount` reads back. */
export const writeAmount = (minorUnits, currency, locale) =>
    toDecimal(minorUnits, currency).replace(".", decimalMarkOf(locale));

/** `{minorUnits}` or `{problem}`. The locale's way of writing comes first, and the other where only it makes sense. */
export function readAmount(typed, currency, locale) {
    const [, before, figure, after] = TYPED_AMOUNT.exec(plainFigures(typed, locale)) ?? [];
    const mark = decimalMarkOf(locale);
    const [local, foreign] = [mark, OTHER_MARK[mark]].map((each) => figure && splitAt(each, figure));
    const reading = local ?? foreign;
    const decimals = decimalsOf(currency);

    if (!reading) return { problem: `Write one amount, like ${writeAmount(125000, currency, locale)}.` };

    const stranger = [before, after].filter(signIn).find((text) => !isSignOf(currency, text, locale));
    if (stranger) return { problem: `"${stranger.trim()}" isn't a sign of ${currency}, the currency below.` };

    // In "kr.50", the point may end the sign.
    if (!reading.whole && /[a-z]$/i.test(before))
        return { problem: `Is that ${reading.fraction} or 0${figure}? Write it one of those ways.` };

    if (reading.fraction.length <= decimals)
        return { minorUnits: Number(reading.whole + reading.fraction.padEnd(decimals, "0")) };

    return local && foreign
        ? {
              problem: `That "${mark}" could mark thousands or decimals. If you mean ${foreign.whole}, leave it out.`,
          }
        : { problem: `${currency} has ${decimals || "no"} decimal places.` };
}
