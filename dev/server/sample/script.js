import { DAY, HOUR, MINUTE } from "@goodturn/rules/time";

const UNITS = { d: DAY, h: HOUR, m: MINUTE };

/** The milliseconds in a span such as "3d 4h" or "25m". */
export const spanOf = (text) =>
    text.split(" ").reduce((total, part) => total + parseInt(part, 10) * UNITS[part.at(-1)], 0);

export const swap = (fields) => ({ type: "swap", ...fields });
export const item = (fields) => ({ type: "share", itemKind: "item", ...fields });
// For these two, `lasts` is the span from publishing to the deadline.
export const food = (fields) => ({ type: "share", itemKind: "food", ...fields });
export const help = (fields) => ({ type: "help", urgency: "normal", ...fields });
