import { literal, Op } from "sequelize";
import { findPage } from "../../db/paging.js";
import { presentCase, presentLogEntry } from "../../presenters/reports.js";

const IS_FIRST_ON_ITS_TARGET = literal(`NOT EXISTS (
    SELECT FROM reports earlier
    WHERE earlier.target_id = "Report".target_id AND earlier.state = 'open'
        AND (earlier.created_at, earlier.id) < ("Report".created_at, "Report".id))`);

/** One item for each target with open reports. Those about the moderator would name who reported them. */
export async function listQueue({ db, clock }, moderator, page) {
    const { items: firsts, nextCursor } = await findPage(
        db.Report,
        {
            where: { state: "open", subjectId: { [Op.ne]: moderator.id }, [Op.and]: IS_FIRST_ON_ITS_TARGET },
            include: ["subject", "post"],
        },
        page,
    );
    const reports = await db.Report.findAll({
        where: { state: "open", targetId: firsts.map(({ targetId }) => targetId) },
        include: "reporter",
        order: ["createdAt", "id"],
    });
    const items = firsts.flatMap((first) => {
        const onTarget = reports.filter(({ targetId }) => targetId === first.targetId);
        // Another moderator may have decided it between the two reads.
        return onTarget.length > 0 ? presentCase(first, onTarget, clock.now()) : [];
    });
    return { items, nextCursor };
}

export const listLog = ({ db }, page) =>
    findPage(
        db.ModerationEntry,
        { where: {}, include: ["moderator", "subject", "post"] },
        page,
        presentLogEntry,
    );
