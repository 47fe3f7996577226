import { DAY, earlier, later } from "@goodturn/rules/time";
import { cursorAt, pageOf, readCursor } from "../../db/paging.js";
import { COMPLETED_ENTRIES, COMPLETED_SUMS } from "../../db/queries/exchanges.js";
import { groupBy } from "../../groupBy.js";
import { presentBookedSide } from "../../presenters/exchanges.js";
import { exchangesCsv } from "../../presenters/files/exchangesCsv.js";

// Swedish writes dates as ISO 8601 does.
const datesFor = ({ timeZone }) => new Intl.DateTimeFormat("sv", { timeZone });

const yearOf = ({ date }) => Number(date.slice(0, 4));

// A ring's two legs can complete in different years, or be valued in different currencies.
function canShareRow(row, entry) {
    const { currency } = row.given ?? row.received;
    return yearOf(row) === yearOf(entry) && (!currency || !entry.currency || currency === entry.currency);
}

/** A year's exchanges, newest first. Each row has what was given and received, and its date where the member is. */
async function findRowsOfYear({ db }, member, year) {
    // No time zone is a whole day from UTC.
    const span = { from: earlier(Date.UTC(year), DAY), until: later(Date.UTC(year + 1), DAY) };
    const dates = datesFor(member);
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
    return rows.filter((row) => yearOf(row) === year);
}

function addUp(sums, field) {
    const sides = { given: 0, received: 0 };
    for (const sum of sums) sides[sum.direction] += sum[field];
    return sides;
}

function summarise([year, sums]) {
    const byCurrency = groupBy(sums, ({ currency }) => (currency ? [currency] : []));
    const totalIn = (currency) => ({ currency, ...addUp(byCurrency.get(currency), "amount") });
    return { year, counts: addUp(sums, "count"), totals: [...byCurrency.keys()].sort().map(totalIn) };
}

export async function summariseYears({ db }, member) {
    const dates = datesFor(member);
    const sums = await db.run(COMPLETED_SUMS, { memberId: member.id });
    const byYear = groupBy(sums, ({ completedAt }) => [yearOf({ date: dates.format(completedAt) })]);
    return { years: [...byYear].map(summarise) };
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
