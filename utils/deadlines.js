import { MAX_DAYS_AHEAD } from "@goodturn/rules/postFields";
import { DAY, hasPassed, HOUR, later, MINUTE } from "@goodturn/rules/time";
import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import { min } from "date-fns/min";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import { set } from "date-fns/set";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";
import { formatClock, formatDay } from "./format";

// The server checks the limit by its own clock, and a phone's may run a little fast.
const CLOCK_SLACK = 5 * MINUTE;

const CLOSING_HOURS = [17, 21];
const MID_MORNING = 10;
const NOON = 12;
const HANDOVER_WAITS = { "In 15 min": 15 * MINUTE, "In 1 hour": HOUR };
const NEEDED_BY_DAYS = { Today: 0, Tomorrow: 1, "In a week": 7 };

/** The furthest that `bestBefore`, `useBy` or `neededBy` can be. */
export const latestDeadline = (field, now) => later(now, MAX_DAYS_AHEAD[field] * DAY - CLOCK_SLACK);

/** A deadline that is picked as a day lasts until that day ends where the member is. */
const untilEndOfDay = (field) => (day, now) => min([endOfDay(day), latestDeadline(field, now)]).toISOString();

export const neededByOn = untilEndOfDay("neededBy");
export const lastSafeDayOn = untilEndOfDay("useBy");

export const lastSafeDayChoices = (now) => [
    { label: "No date", value: null },
    { label: "Today", value: lastSafeDayOn(now, now) },
    { label: "Tomorrow", value: lastSafeDayOn(addDays(now, 1), now) },
];

/** The same time on the clock today, also across a clock change, or null if that has passed. */
export function sameTimeToday(instant, now) {
    const before = new Date(instant);
    const today = startOfMinute(set(now, { hours: before.getHours(), minutes: before.getMinutes() }));
    return today > now ? today.toISOString() : null;
}

export const bestBeforeAt = (time) => startOfMinute(time).toISOString();

export const neededByChoices = (now) =>
    Object.entries(NEEDED_BY_DAYS).map(([label, days]) => ({
        label,
        value: neededByOn(addDays(now, days), now),
    }));

/** Urgent help is needed today, unless today is all but over. */
export const urgentNeededBy = (now) => neededByOn(later(now, 2 * HOUR), now);

/** The `soon` choices, then the next closing time that is still an hour off, and an hour of tomorrow. */
function withComingHours(soon, tomorrowsHour, now) {
    const atHour = (day, hour) => setHours(startOfDay(day), hour);
    const closing = CLOSING_HOURS.map((hour) => atHour(now, hour)).find((time) => time >= later(now, HOUR));
    const onTheHour = [closing, atHour(addDays(now, 1), tomorrowsHour)].filter(Boolean).map((time) => ({
        label: `${formatDay(time, now)} ${formatClock(time)}`,
        value: time.toISOString(),
    }));
    return [...soon, ...onTheHour.filter(({ value }) => soon.every((choice) => choice.value !== value))];
}

export const bestBeforeChoices = (now) =>
    withComingHours([{ label: "In 2 hours", value: bestBeforeAt(later(now, 2 * HOUR)) }], NOON, now);

/** None falls after the food's or the help's deadline, while that is still to come. */
export function handoverChoices({ bestBefore, neededBy, useBy }, now) {
    const soon = Object.entries(HANDOVER_WAITS).map(([label, wait]) => ({
        label,
        value: roundToNearestMinutes(later(now, wait), { nearestTo: 5 }).toISOString(),
    }));
    const limits = [bestBefore, neededBy, useBy].filter((limit) => limit && !hasPassed(limit, now));
    return withComingHours(soon, MID_MORNING, now).filter(({ value }) =>
        limits.every((limit) => new Date(value) <= new Date(limit)),
    );
}
