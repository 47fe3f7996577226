import { whyNotPostRemainder } from "@goodturn/rules/exchanges";
import { POSTS_A_DAY } from "@goodturn/rules/rateLimits";
import { refuseIf } from "../../errors.js";
import { spendAllowance } from "../allowances.js";
import { createOnce } from "../createOnce.js";
import { lockMember } from "../members/lockMember.js";
import { recordNotices } from "../notices/record.js";
import { announcePost, lockVisibleDeal } from "../responses/deal.js";
import { readPost } from "./read.js";
import { savePost, withChanges } from "./write.js";

/**
 * Lists what is left of a matched share, and tells those still waiting for it. It is the same batch, so its
 * dates stay, and the neighbourhood is not mailed about it again.
 */
export async function publishRemainder(context, member, originalId, { quantity }, attempt) {
    const postId = await createOnce(context, attempt, async (id, transaction) => {
        const author = await lockMember(context, member, transaction);
        const deal = await lockVisibleDeal(context, author, originalId, transaction);
        refuseIf(whyNotPostRemainder(author, deal.post, deal.now));

        const post = context.db.Post.build({ id, authorId: author.id });
        await savePost(context, post, author, withChanges(deal.post, author, { quantity }), transaction);
        await spendAllowance(context, POSTS_A_DAY, author.id, transaction);
        await deal.post.update({ remainderId: id }, { transaction });
        announcePost(context, deal, "edited", transaction);

        const notices = deal.responses
            .filter(({ state }) => state === "pending")
            .map(({ responderId }) => ({
                kind: "remainder_posted",
                memberId: responderId,
                actorId: author.id,
                postId: id,
            }));
        await recordNotices(context, notices, transaction);
    });
    return readPost(context, member, postId);
}
