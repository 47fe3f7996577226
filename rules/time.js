export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Instants are Dates on the server and ISO strings in the app, so these accept both.
export const later = (instant, milliseconds) => new Date(new Date(instant).getTime() + milliseconds);
export const earlier = (instant, milliseconds) => later(instant, -milliseconds);
export const hasPassed = (instant, now) => new Date(instant) <= now;
