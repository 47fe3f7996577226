import { wrongState } from "@goodturn/rules/refusals";
import { LIVE_STATES } from "@goodturn/rules/responses";
import { INVITATIONS_A_DAY, INVITATIONS_TO_ONE_A_DAY, whyNotInvite } from "@goodturn/rules/search";
import { refuseIf } from "../../errors.js";
import { truePlaceOf } from "../../presenters/members.js";
import { presentPost } from "../../presenters/posts.js";
import { presentInvitation } from "../../presenters/search.js";
import { spendAllowance } from "../allowances.js";
import { createOnce } from "../createOnce.js";
import { keyedHash } from "../hashes.js";
import { findVisibleMember } from "../members/cards.js";
import { lockMember } from "../members/lockMember.js";
import { recordNotices } from "../notices/record.js";
import { findOwnListedPosts } from "../posts/listed.js";
import { lockVisibleDeal } from "../responses/deal.js";

/** The member's own open posts, each saying whether this business has been invited to it. */
export async function listInvitations(context, member, memberId, page) {
    const { db, clock } = context;
    await findVisibleMember(context, member, memberId);
    const { items: posts, nextCursor } = await findOwnListedPosts(context, member, page);
    const sent = await db.Invitation.findAll({ where: { memberId, postId: posts.map(({ id }) => id) } });
    const items = posts.map((post) => ({
        ...presentPost(post, member, clock.now()),
        isInvited: sent.some(({ postId }) => postId === post.id),
    }));
    return { items, nextCursor };
}

async function whyNeedless({ db }, { postId, memberId }, transaction) {
    const where = { postId, responderId: memberId, state: LIVE_STATES };
    const live = await db.Response.count({ where, transaction });
    return live > 0 ? wrongState("They have already responded to this post.") : null;
}

/** An invitation is only a notice: it carries no text and opens no chat. A repeat returns the first. */
export async function invite(context, member, postId, { memberId }, attempt) {
    const { db } = context;
    const business = await findVisibleMember(context, member, memberId);
    const invitationId = await createOnce(context, attempt, async (id, transaction) => {
        const author = await lockMember(context, member, transaction);
        const { post, now } = await lockVisibleDeal(context, author, postId, transaction);
        refuseIf(whyNotInvite({ ...author.get(), ...truePlaceOf(author) }, post, business, now));

        const where = { postId, memberId };
        const earlier = await db.Invitation.findOne({ where, transaction });
        if (earlier) return earlier.id;
        refuseIf(await whyNeedless(context, where, transaction));

        const pair = keyedHash(context, "invitation", `${author.id} ${memberId}`);
        await spendAllowance(context, INVITATIONS_A_DAY, author.id, transaction);
        await spendAllowance(context, INVITATIONS_TO_ONE_A_DAY, pair, transaction);

        const notice = { ...where, kind: "invited", actorId: author.id, expiresAt: post.expiresAt };
        await recordNotices(context, [notice], transaction);
        await db.Invitation.create({ ...where, id, createdAt: now }, { transaction });
    });
    return presentInvitation(await db.Invitation.findByPk(invitationId));
}
