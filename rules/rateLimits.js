import { DAY, HOUR, MINUTE } from "./time.js";

/** At most `max` uses in any rolling `window`. The name is stored, so it must stay the same. */
export const rateLimit = (name, max, window, message) => ({ name, max, window, message });

export const POSTS_A_DAY = rateLimit("posts", 10, DAY, "You can publish 10 posts a day.");

export const MESSAGES_A_MINUTE = rateLimit("messages", 60, MINUTE, "You can send 60 messages a minute.");

const TOO_MANY_CODES = "Too many codes have been sent to this address.";
export const CODES_AN_HOUR = rateLimit("codes-hourly", 5, HOUR, TOO_MANY_CODES);
export const CODES_A_DAY = rateLimit("codes-daily", 20, DAY, TOO_MANY_CODES);

// Room for a whole meeting to join over one café's Wi-Fi, typing slips included.
export const SIGN_IN_STEPS_PER_NETWORK = rateLimit(
    "sign-in",
    600,
    HOUR,
    "There have been too many sign-in attempts from this network.",
);
