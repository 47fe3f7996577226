import { isListed } from "@goodturn/rules/postLife";
import { stillOpen } from "../utils/matchWording";
import { useNow } from "./useNow";
import { usePagedList } from "./usePagedList";

/** One of the member's own swaps' matches, as a paged list. */
export function usePostMatches(post) {
    const list = usePagedList(`/posts/${post.id}/matches`);
    return { ...list, items: stillOpen(list.items, useNow()) };
}

/** The member's rings, and their open swaps with the best matches of each, read and paged as one. */
export function useGatheredMatches() {
    const now = useNow();
    const swaps = usePagedList("/members/me/matches");
    const rings = usePagedList("/rings");
    return {
        now,
        swaps: swaps.items.filter(({ post }) => isListed(post, now)),
        hasMoreSwaps: swaps.hasMore,
        rings: rings.items,
        isLoading: swaps.isLoading || rings.isLoading,
        error: swaps.error ?? rings.error,
        hasMore: swaps.hasMore || rings.hasMore,
        refresh: () => Promise.all([swaps.refresh(), rings.refresh()]),
        loadMore: () => Promise.all([swaps.loadMore(), rings.loadMore()]),
    };
}
