import { pick } from "@goodturn/rules/pick";
import { presentPublicReference } from "./exchanges.js";
import { presentCard } from "./members.js";
import { presentPost } from "./posts.js";

const REPORT_FIELDS = ["id", "reporterId", "targetType", "targetId", "reason", "note", "state", "createdAt"];

/** For the reporter. The evidence stays out, since a block may be hiding it from them. */
export const presentReport = (report) => pick(report, REPORT_FIELDS);

// The rest is for moderators only.

const presentName = (member) => member && pick(member, ["id", "displayName", "businessName"]);

export const presentSubject = (member) => ({
    ...presentCard(member),
    ...pick(member, ["status", "suspendedAt", "suspensionReason"]),
});

/** One target in the queue: its first open report, with all of them and the target as it stands now. */
export const presentCase = (first, reports, now) => ({
    ...presentReport(first),
    subject: presentSubject(first.subject),
    post: first.post && presentPost(first.post, first.subject, now),
    reports: reports.map((report) => ({
        ...presentReport(report),
        ...pick(report, ["evidence", "messages"]),
        reporter: presentName(report.reporter),
    })),
});

export const presentHiddenPost = (post, now) => ({
    ...presentPost(post, post.author, now),
    ...pick(post, ["hiddenAt", "hiddenBy"]),
    author: presentSubject(post.author),
});

export const presentHiddenReference = (reference) => ({
    ...presentPublicReference(reference),
    subjectId: reference.subjectId,
    subject: presentName(reference.subject),
    author: presentSubject(reference.author),
});

export const presentLogEntry = (entry) => ({
    ...pick(entry, ["id", "action", "reason", "createdAt"]),
    moderator: presentName(entry.moderator),
    subject: presentName(entry.subject),
    post: entry.post && pick(entry.post, ["id", "title"]),
});
