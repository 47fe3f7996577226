import { DAY, earlier, later } from "@goodturn/rules/time";
import { cursorAt, pageOf, readCursor } from "../../db/paging.js";
import { COMPLETED_ENTRIES } from "../../db/queries/exchanges.js";
import { presentBookedSide } from "../../presenters/exchanges.js";
import { exchangesCsv } from "../../presenters/files/exchangesCsv.js";

const ALL_TIME = { from: "-infinity", until: "infinity" };

const yearOf = ({ date }) => Number(date.slice(0, 4));

// A ring's two legs can complete in different years, or be valued in different currencies.
function canShareRow(row, entry) {
    const { currency } = row.given ?? row.received;
    return yearOf(row) === yearOf(entry) && (!currency || !entry.currency || currency === entry.currency);
}

/** Completed exchanges, newest first. Each row has what was given and received, and its date where the member is. */
async function findRows({ db }, member, span) {
    // Swedish writes dates as ISO 8601 does.
    const dates = new Intl.DateTimeFormat("sv", { timeZone: member.timeZone });
    const rows = [];
    const rowByExchange = new Map();
    for (const entry of await db.run(COMPLETED_ENTRIES, { memberId: member.id, ...span })) {
        const { id, exchangeId, kind, currency, completedAt } = entry;
        const date = dates.format(completedAt);
        let row = rowByExchange.get(exchangeId);
        if (!row || !canShareRow(row, { date, currency })) {
            row = { id, kind, date, completedAt, given: null, received: null };
            rows.push(row);
            rowByExchange.set(exchangeId, row);
        }
        row[entry.direction] = presentBookedSide(entry);
    }
    return rows;
}

async function findRowsOfYear(context, member, year) {
    // No time zone is a whole day from UTC.
    const span = { from: earlier(Date.UTC(year), DAY), until: later(Date.UTC(year + 1), DAY) };
    return (await findRows(context, member, span)).filter((row) => yearOf(row) === year);
}

function summarise(year, rows) {
    const [given, received] = ["given", "received"].map((direction) =>
        rows.flatMap((row) => row[direction] ?? []),
    );
    const sumIn = (currency, sides) =>
        sides.filter((side) => side.currency === currency).reduce((sum, { amount }) => sum + amount, 0);
    const currencies = new Set([...given, ...received].flatMap(({ currency }) => currency ?? []));
    return {
        year,
        counts: { given: given.length, received: received.length },
        totals: [...currencies].sort().map((currency) => ({
            currency,
            given: sumIn(currency, given),
            received: sumIn(currency, received),
        })),
    };
}

export async function summariseYears(context, member) {
    const rows = await findRows(context, member, ALL_TIME);
    const rowsOf = (year) => rows.filter((row) => yearOf(row) === year);
    return { years: [...new Set(rows.map(yearOf))].map((year) => summarise(year, rowsOf(year))) };
}

const isOlderThan =
    ({ time, id }) =>
    (row) =>
        row.completedAt < time || (row.completedAt <= time && row.id < id);

export async function listExchanges(context, member, { year, cursor, limit }) {
    const all = await findRowsOfYear(context, member, year);
    const rows = cursor ? all.filter(isOlderThan(readCursor(cursor))) : all;
    return pageOf(rows, limit, ({ completedAt, id }) => cursorAt(completedAt, id));
}

export const exportYear = async (context, member, { year }) =>
    exchangesCsv(year, await findRowsOfYear(context, member, year));
