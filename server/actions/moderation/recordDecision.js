/** Writes `{action, moderator?, subjectId, postId?, reason?}` to the log. */
export async function recordDecision({ db, clock }, { moderator, ...decision }, transaction) {
    await db.ModerationEntry.create(
        { ...decision, moderatorId: moderator?.id, createdAt: clock.now() },
        { transaction },
    );
}
