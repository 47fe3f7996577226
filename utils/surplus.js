import { isLive } from "@goodturn/rules/postLife";
import { DAY, hasPassed, later } from "@goodturn/rules/time";

// Long enough for Friday's surplus to be there on Monday.
const RECENTLY = 4 * DAY;

export const isRecentSurplus = (post, now) =>
    post.itemKind === "food" &&
    !post.isHidden &&
    !isLive(post, now) &&
    !hasPassed(later(post.createdAt, RECENTLY), now);

/** Of the member's `posts`, newest first, the last whole batch of each food that is not on offer now. */
export function surplusToRepeat(posts, now) {
    const remainderIds = new Set(posts.map(({ remainderId }) => remainderId));
    const batches = posts.filter(({ id }) => !remainderIds.has(id));
    return batches.filter(
        (post) => isRecentSurplus(post, now) && post === batches.find(({ title }) => title === post.title),
    );
}
