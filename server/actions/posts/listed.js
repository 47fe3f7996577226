import { isListed } from "@goodturn/rules/postLife";
import { Op } from "sequelize";
import { findPage } from "../../db/paging.js";

/** Whether neighbours are shown a stored post, which may have been purged since it was named. */
export const isInFeeds = (post, now) => post?.authorStatus === "active" && isListed(post, now);

/** A page of the member's own open posts, as they are stored. */
export function findOwnListedPosts({ db, clock }, member, page, filter) {
    const where = {
        authorId: member.id,
        stage: "open",
        isHidden: false,
        expiresAt: { [Op.gt]: clock.now() },
    };
    return findPage(db.Post, { where: { ...filter, ...where } }, page);
}
