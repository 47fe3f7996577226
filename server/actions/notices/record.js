import { DAY, later } from "@goodturn/rules/time";
import { RECORD_NOTICES } from "../../db/queries/notices.js";
import { hurryJob } from "./hurryJob.js";
import { NOTICE_KINDS } from "./kinds/index.js";

// Longer than a post lives, so that a `onceKey` holds for as long as its subject does.
const NOTICE_LIFETIME = 90 * DAY;

function rowOf(notice, now) {
    const { toggle, needsToggle, isMailOnly, mail } = NOTICE_KINDS[notice.kind];
    return {
        expiresAt: later(now, NOTICE_LIFETIME),
        ...notice,
        isListed: !isMailOnly,
        mailDueAt: mail ? now : null,
        neededToggle: needsToggle ? toggle : null,
    };
}

/**
 * Records notices in the transaction that causes them. Each is `{kind, memberId}`, with any of:
 * - `actorId`, `postId`, `responseId`: what it is about. A block hides it, and a purge removes it.
 * - `details`: other ids, codes and instants. Never a name or a member's words.
 * - `onceKey`: a member gets one notice of a kind with this key.
 * - `expiresAt`: when it leaves Updates.
 */
export async function recordNotices(context, notices, transaction) {
    if (notices.length === 0) return;
    const now = context.clock.now();
    const rows = JSON.stringify(notices.map((notice) => rowOf(notice, now)));
    const recorded = await context.db.run(RECORD_NOTICES, { notices: rows, now }, transaction);

    const audience = new Set(recorded.filter(({ isListed }) => isListed).map(({ memberId }) => memberId));
    if (audience.size > 0) context.events.send([...audience], { type: "notice" }, transaction);
    if (recorded.some(({ isMailed }) => isMailed)) hurryJob(context, "send-mail", transaction);
}
