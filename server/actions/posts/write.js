import { KIND_SPECIFIC_FIELDS, postSchemaAt } from "@goodturn/rules/postFields";
import { expiryOf, whyNotEdit } from "@goodturn/rules/postLife";
import { placeOfPost } from "@goodturn/rules/postPlace";
import { POSTS_A_DAY } from "@goodturn/rules/rateLimits";
import { whyNotContribute } from "@goodturn/rules/refusals";
import { invalid, parseInput, refuseIf } from "../../errors.js";
import { truePlaceOf } from "../../presenters/members.js";
import { spendAllowance } from "../allowances.js";
import { createOnce } from "../createOnce.js";
import { queueMatchNotices } from "../matches/announce.js";
import { POST_READING, readingOf } from "../readings.js";
import { lockMember } from "../members/lockMember.js";
import { broadcastPost } from "../notices/broadcasts.js";
import { noticeEdit } from "../notices/responseNotices.js";
import { claimPhotos } from "../photos/attach.js";
import { withAreaLabel } from "../places/withAreaLabel.js";
import { screenWords } from "../reports/wordFilter.js";
import { announcePost, lockVisibleDeal } from "../responses/deal.js";
import { queueSearchNotices } from "../search/savedSearches.js";
import { readPost } from "./read.js";

const BLANK_FIELDS = Object.fromEntries(KIND_SPECIFIC_FIELDS.map((field) => [field, null]));

/** Checks what the author wrote and stores it, with all that follows from it. */
export async function savePost(context, post, author, input, transaction) {
    const now = context.clock.now();
    const fields = {
        ...BLANK_FIELDS,
        ...parseInput(postSchemaAt(now), input),
        createdAt: post.createdAt ?? now,
    };
    await claimPhotos(context, author.id, { field: "photoUrls", urls: fields.photoUrls }, transaction);
    post.set({
        ...fields,
        ...(await withAreaLabel(context, placeOfPost(truePlaceOf(author), fields), transaction)),
        ...readingOf(POST_READING, fields),
        updatedAt: now,
        expiresAt: expiryOf(fields),
    });
    await queueMatchNotices(context, post, transaction);
    await post.save({ transaction });
    await screenWords(context, post, transaction);
}

export async function publishPost(context, member, input, attempt) {
    const postId = await createOnce(context, attempt, async (id, transaction) => {
        const author = await lockMember(context, member, transaction);
        refuseIf(whyNotContribute(author));
        const post = context.db.Post.build({ id, authorId: author.id });
        await savePost(context, post, author, input, transaction);
        await spendAllowance(context, POSTS_A_DAY, author.id, transaction);
        await broadcastPost(context, post, transaction);
        await queueSearchNotices(context, post, transaction);
    });
    return readPost(context, member, postId);
}

export function withChanges(post, author, changes) {
    const isMoved = ["lat", "lng"].some((axis) => axis in changes && changes[axis] !== post[axis]);
    // An earlier "not my home" was said of the earlier place.
    const atHome = post.atHome || (isMoved && author.atHome);
    return { ...JSON.parse(JSON.stringify(post)), atHome, ...changes };
}

export async function editPost(context, member, id, changes) {
    await context.db.transaction(async (transaction) => {
        const author = await lockMember(context, member, transaction);
        const deal = await lockVisibleDeal(context, author, id, transaction);
        refuseIf(whyNotEdit(author, deal.post, deal.now));

        const input = withChanges(deal.post, author, changes);
        if (input.type !== deal.post.type) throw invalid({ type: "A post's type can't be changed." });
        await savePost(context, deal.post, author, input, transaction);
        announcePost(context, deal, "edited", transaction);
        await noticeEdit(context, deal, transaction);
        if (deal.post.urgency === "urgent") await broadcastPost(context, deal.post, transaction);
    });
    return readPost(context, member, id);
}
