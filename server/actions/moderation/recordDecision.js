import { recordNotices } from "../notices/record.js";

// A dismissal has none: the member need never know that they were reported.
const NOTICE_BY_ACTION = {
    auto_hide: "post_held",
    hide: "post_hidden",
    unhide: "post_restored",
    hide_reference: "reference_hidden",
    unhide_reference: "reference_restored",
    suspend: "account_suspended",
    reinstate: "account_reinstated",
};

/** Writes a decision to the log, and tells the member whom it is about. */
export async function recordDecision(context, { action, moderator, subjectId, postId, reason }, transaction) {
    await context.db.ModerationEntry.create(
        { action, moderatorId: moderator?.id, subjectId, postId, reason, createdAt: context.clock.now() },
        { transaction },
    );
    const kind = NOTICE_BY_ACTION[action];
    if (kind)
        await recordNotices(
            context,
            [{ kind, memberId: subjectId, postId, details: { reason } }],
            transaction,
        );
}
