import { toDecimal } from "@goodturn/rules/money";
import { stringify } from "csv-stringify/sync";

const MEMBERS_COLUMNS = ["Other business", "Given", "Received"];
const COLUMNS = ["Date", ...MEMBERS_COLUMNS, "Value given", "Value received", "Currency"];

const PART_OF_A_VALUE =
    /^((jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|t?ember|ober)?|true|false|[ap]m?|e|t)$/i;

/** Quotes do not stop a spreadsheet from reading "007" as 7, or "3 May" as a date. An apostrophe does. */
function asText(value) {
    const words = value.match(/\p{L}+/gu) ?? [];
    return { value: words.every((word) => PART_OF_A_VALUE.test(word)) ? `'${value}` : value, quoted: true };
}

const valueOf = (side) => (side?.currency ? toDecimal(side.amount, side.currency) : null);

const otherBusinessOf = ({ kind, given, received }) =>
    kind === "ring" && given && received
        ? `To ${given.businessName}, from ${received.businessName}`
        : (given ?? received).businessName;

function cellsOf(row) {
    const { date, given, received } = row;
    const currency = given?.currency ?? received?.currency;
    return [
        date,
        otherBusinessOf(row),
        given?.what,
        received?.what,
        valueOf(given),
        valueOf(received),
        currency,
    ];
}

/** A year's rows, oldest first. The byte-order mark is how Excel knows that the file is UTF-8. */
export const exchangesCsv = (year, rows) => ({
    name: `goodturn-exchanges-${year}.csv`,
    content: stringify(rows.toReversed().map(cellsOf), {
        columns: COLUMNS,
        header: true,
        bom: true,
        escape_formulas: true,
        record_delimiter: "windows",
        cast: {
            string: (value, { header, index }) =>
                !header && MEMBERS_COLUMNS.includes(COLUMNS[index]) ? asText(value) : value,
        },
    }),
});
