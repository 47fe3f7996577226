import { decimalsOf, toDecimal } from "@goodturn/rules/money";
import { DAY, HOUR, MINUTE } from "@goodturn/rules/time";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";

// Intl with no locale follows the phone's own.
const inLocale = (instant, options) => new Date(instant).toLocaleString(undefined, options);
const WHOLE = new Intl.NumberFormat(undefined, { useGrouping: false });
const TENTHS = new Intl.NumberFormat(undefined, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
const NEAR_DAYS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };

/** A whole number in the phone's own digits. */
export const formatNumber = (number) => WHOLE.format(number);

/** "3 km". */
export const formatRadius = (km) => `${formatNumber(km)} km`;

/** "2.0 km", or "about 2.0 km" for a home, whose point is blurred. */
export const formatDistance = (km, isApproximate = false) =>
    `${isApproximate ? "about " : ""}${TENTHS.format(km)} km`;

/** "17:00" or "5:00 PM". */
export const formatClock = (instant) => inLocale(instant, { hour: "numeric", minute: "2-digit" });

/** "27 Mar", with the year when it is not this one. */
export function formatDate(instant, now = new Date()) {
    const year = isSameYear(instant, now) ? undefined : "numeric";
    return inLocale(instant, { day: "numeric", month: "short", year });
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export const formatDay = (instant, now = new Date()) =>
    NEAR_DAYS[differenceInCalendarDays(instant, now)] ?? formatDate(instant, now);

/** "Tomorrow, 17:00". */
export const formatDayAndClock = (instant, now = new Date()) =>
    `${formatDay(instant, now)}, ${formatClock(instant)}`;

/** "March 2027". */
export const formatMonth = (instant) => inLocale(instant, { month: "long", year: "numeric" });

/** "just now", "5 min ago", "3 h ago", "2 days ago", then the date. */
export function formatAge(instant, now = new Date()) {
    const age = now - new Date(instant);
    if (age < MINUTE) return "just now";
    if (age < HOUR) return `${formatNumber(Math.floor(age / MINUTE))} min ago`;
    if (age < DAY) return `${formatNumber(Math.floor(age / HOUR))} h ago`;
    if (age < 7 * DAY) return `${formatCount(Math.floor(age / DAY), "day")} ago`;
    return formatDate(instant, now);
}

/** "1 draft", "2 drafts". */
export const formatCount = (count, one, many = `${one}s`) =>
    `${count.toLocaleString()} ${count === 1 ? one : many}`;

/** "£120.50", to the last minor unit, though the phone's locale may be used to fewer. */
export function formatMoney(minorUnits, currency) {
    const digits = decimalsOf(currency);
    const style = {
        style: "currency",
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
    };
    return Number(toDecimal(minorUnits, currency)).toLocaleString(undefined, style);
}
