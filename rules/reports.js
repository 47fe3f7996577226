import * as z from "zod";
import { choice, id, text } from "./fields.js";
import { rateLimit } from "./rateLimits.js";
import { notAllowed } from "./refusals.js";
import { DAY } from "./time.js";

/** What can be reported, and whether a moderator can hide it. */
export const REPORT_TARGETS = {
    post: { canBeHidden: true },
    member: { canBeHidden: false },
    reference: { canBeHidden: true },
};

export const REASON_LABELS = {
    spam: "Spam or advertising",
    unsafe: "Unsafe or a scam",
    offensive: "Offensive or abusive",
    other: "Something else",
};

export const NOTE_LENGTH = { max: 500 };
const MAX_ATTACHED_MESSAGES = 20;
export const REPORTERS_TO_HIDE = 3;

export const REPORTS_A_DAY = rateLimit("reports", 20, DAY, "You can send 20 reports a day.");

export const reportSchema = z.object({
    targetType: choice(Object.keys(REPORT_TARGETS), "Say what kind of thing you are reporting."),
    targetId: id,
    reason: choice(Object.keys(REASON_LABELS), "Choose a reason."),
    note: text(NOTE_LENGTH).nullish(),
    messageIds: z
        .array(id, "Send the messages' ids as a list.")
        .max(MAX_ATTACHED_MESSAGES, `Attach at most ${MAX_ATTACHED_MESSAGES} messages.`)
        .default([]),
});

export const whyNotReport = (member, { targetId }) =>
    member.id === targetId ? notAllowed("You can't report yourself.") : null;

/** The subject of a report is the member whom it is about: for a post, its author. */
export const countsTowardsHiding = (reporter, subjectId) =>
    reporter.status === "active" && reporter.id !== subjectId;
