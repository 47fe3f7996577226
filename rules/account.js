import { rateLimit } from "./rateLimits.js";
import { refusal } from "./refusals.js";
import { DAY } from "./time.js";

export const MAX_PURGE_WAIT_DAYS = 28;
export const RESTRICTION_LIFETIME = 365 * DAY;

export const EXPORTS_A_DAY = rateLimit("exports", 20, DAY, "You can download your data 20 times a day.");

export const ACCOUNT_DELETING = refusal(
    "account_deleting",
    "This account is being deleted. You can join again with this address once that is done.",
);

/** The server's pages that anyone can read, and that the app links to. */
export const PUBLIC_PAGES = {
    privacy: { path: "/privacy", title: "Privacy" },
    rules: { path: "/community-rules", title: "Community rules" },
    contact: { path: "/contact", title: "Contact us" },
    deletion: { path: "/delete-account", title: "Delete your account" },
};

/** What the app and the web pages both promise about a deletion. */
export const DELETION_TERMS = {
    atOnce: "You are signed out everywhere. Your posts and business card disappear, and responses under way end. This can't be undone.",
    removed: `Your profile, e-mail address, passkeys, posts, responses, messages and photos are erased, usually within the hour. An open report about you can delay this by up to ${MAX_PURGE_WAIT_DAYS} days.`,
    kept: [
        "The request itself, marked done.",
        "Your neighbours' own messages and records of exchanges, where you appear as “Deleted member”.",
        "The dates and actions in the moderation log, with no name or content.",
        "If you were suspended or blocked, a keyed hash of your address for a year, so that joining again lifts neither.",
    ],
};
