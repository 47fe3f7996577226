/** Gives every open report on a target its final state. */
export const closeReports = ({ db, clock }, targetId, state, transaction) =>
    db.Report.update({ state, decidedAt: clock.now() }, { where: { targetId, state: "open" }, transaction });
