import * as z from "zod";
import { id, pageQuerySchema, text } from "./fields.js";
import { rateLimit } from "./rateLimits.js";
import { DAY, MINUTE } from "./time.js";

const on = (label, detail, symbol) => ({ label, detail, symbol, isOnAtFirst: true });
const optIn = (label, detail, symbol) => ({ label, detail, symbol, isOnAtFirst: false });

/** The keys of a member's `notifyPrefs`, with the words that Settings and the unsubscribe page use. */
export const NOTIFY_TOGGLES = {
    responses: on("Responses", "Someone responds to your post, or accepts your offer", "response"),
    messages: on("Messages", "A chat has been unread for ten minutes", "message"),
    nearbyHelp: on("Nearby help", "A neighbour needs a hand. Only urgent posts are e-mailed", "help"),
    matches: on("Matches", "Your swap has a new two-way match or ring", "match"),
    savedSearches: on("Saved searches", "A new post fits a search that you saved", "search"),
    invitations: on("Invitations", "A neighbour invites you to their post", "invitation"),
    nearbyFood: optIn("Surplus food", "Food is given away within your radius", "food"),
    digest: optIn("Weekly digest", "The week's new posts near you, on Monday morning", "digest"),
    reports: { ...on("New reports", "A report is waiting for a moderator", "moderation"), role: "moderator" },
};

export const togglesFor = (member) =>
    Object.entries(NOTIFY_TOGGLES)
        .map(([name, toggle]) => ({ ...toggle, name }))
        .filter(({ role }) => !role || role === member.role);

export const hasToggleOn = (member, toggle) =>
    member.notifyPrefs[toggle] ?? NOTIFY_TOGGLES[toggle].isOnAtFirst;

export const UNREAD_CHAT_WAIT = 10 * MINUTE;
export const EXPIRY_WARNING = DAY;

export const MAILS_A_DAY = rateLimit("mails", 30, DAY);

// How many of an author's posts are mailed to the neighbourhood.
export const URGENT_ALERTS_A_DAY = rateLimit("urgent-alerts", 2, DAY);
export const FOOD_ALERTS_A_DAY = rateLimit("food-alerts", 3, DAY);

// Of each kind, for each recipient. Urgent help and food together cannot use up MAILS_A_DAY.
export const MAX_NEARBY_NOTICES_A_DAY = 10;

// A phone with an odd setting should still get its updates, so what Intl cannot use is dropped.
function knownLocale(tag) {
    try {
        return Intl.DateTimeFormat.supportedLocalesOf(tag)[0];
    } catch {
        return undefined;
    }
}

export const noticesQuerySchema = pageQuerySchema.extend({
    locale: text({ max: 200 }).transform(knownLocale).optional(),
});

export const noticesReadSchema = z.object({ newestId: id });
