import { isModerating } from "@goodturn/rules/moderation";
import { pick } from "@goodturn/rules/pick";
import { literal, Op } from "sequelize";
import { findPage } from "../../db/paging.js";
import { COUNT_UNREAD_NOTICES, isShown } from "../../db/queries/notices.js";
import { notFound } from "../../errors.js";
import { NOTICE_KINDS } from "./kinds/index.js";

const viewOf = ({ clock }, member) => ({
    memberId: member.id,
    isModerator: isModerating(member),
    now: clock.now(),
});

function presentNotice(scene) {
    const { symbol, describe } = NOTICE_KINDS[scene.kind];
    return { ...pick(scene, ["id", "kind", "isRead", "createdAt"]), symbol, ...describe(scene) };
}

export function listNotices(context, member, { locale, ...page }) {
    const { Notice, sequelize } = context.db;
    const view = viewOf(context, member);
    const escaped = Object.entries(view).map(([name, value]) => [name, sequelize.escape(value)]);
    const where = literal(isShown('"Notice"', Object.fromEntries(escaped)));
    return findPage(Notice, { where, include: ["actor", "post", "response"] }, page, (notice) =>
        presentNotice({ ...notice.get(), member: { ...member, locale }, now: view.now }),
    );
}

export async function countUnreadNotices(context, member) {
    const [unread] = await context.db.run(COUNT_UNREAD_NOTICES, viewOf(context, member));
    return unread;
}

/** Marks the newest notice that the member has seen as read, with all before it. */
export async function markNoticesRead({ db, events }, member, { newestId }) {
    const newest = await db.Notice.findOne({ where: { id: newestId, memberId: member.id } });
    if (!newest) throw notFound("update");

    const where = { memberId: member.id, isRead: false, createdAt: { [Op.lte]: newest.createdAt } };
    const [changed] = await db.Notice.update({ isRead: true }, { where });
    if (changed > 0) events.send([member.id], { type: "notice" });
}
