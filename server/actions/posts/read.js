import { isModerating } from "@goodturn/rules/moderation";
import { whereNotBlocked } from "../../db/conditions.js";
import { findPage } from "../../db/paging.js";
import { notFound } from "../../errors.js";
import { hasLeft } from "../../presenters/members.js";
import { presentPost } from "../../presenters/posts.js";

async function maySee({ db }, member, post, transaction) {
    if (hasLeft(post.author)) return false;
    const isWithheld = post.isHidden || post.author.status === "suspended";
    if (!isWithheld || member.id === post.authorId || isModerating(member)) return true;
    return (await db.Response.count({ where: { postId: post.id, responderId: member.id }, transaction })) > 0;
}

/** The post with its author. One that is not the member's to see is refused as if it did not exist. */
export async function findVisiblePost(context, member, id, { lock, transaction } = {}) {
    const post = await context.db.Post.findOne({
        where: { id, isDeleted: false, ...whereNotBlocked(context.db, member, '"Post".author_id') },
        include: "author",
        lock,
        transaction,
    });
    if (!post || !(await maySee(context, member, post, transaction))) throw notFound("post");
    return post;
}

/** Responders see that a post is hidden, but not what its author was told. */
async function hiddenReasonFor({ db }, member, post) {
    if (post.hiddenBy !== "moderator" || (member.id !== post.authorId && !isModerating(member))) return null;
    const decision = await db.ModerationEntry.findOne({
        where: { postId: post.id, action: "hide" },
        order: [["createdAt", "DESC"]],
    });
    return decision?.reason ?? null;
}

export async function readPost(context, member, id) {
    const post = await findVisiblePost(context, member, id);
    const hiddenReason = await hiddenReasonFor(context, member, post);
    return { ...presentPost(post, post.author, context.clock.now()), hiddenReason };
}

export const listOwnPosts = ({ db, clock }, member, page) =>
    findPage(db.Post, { where: { authorId: member.id, isDeleted: false } }, page, (post) =>
        presentPost(post, member, clock.now()),
    );
