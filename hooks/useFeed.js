import { isWithinRadius } from "@goodturn/rules/distance";
import { isListed } from "@goodturn/rules/postLife";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useAccount } from "../context/StoresContext";
import { FEED } from "../stores/feed";
import { isUnder } from "../utils/paths";
import { useMember } from "./useMember";
import { useNow } from "./useNow";
import { useSession } from "./useSession";

/** The open posts within the member's radius, of one type or "all". Returns what `usePagedList` does. */
export function useFeed(type) {
    const filter = type ?? "all";
    const { feed, reads } = useAccount();
    const isSignedIn = useSession().status === "signedIn";
    const { lat, lng, radiusKm, blockedIds } = useMember();
    const area = useMemo(() => ({ lat, lng, radiusKm }), [lat, lng, radiusKm]);

    const { list, error, activity } = useStore(feed, (feeds) => feeds[filter]);
    // Until a filter has been read, the posts of its type under "All" stand in.
    const posts = useStore(feed, (feeds) => (feeds[filter].list ?? feeds.all.list)?.items);
    const now = useNow(posts?.map(({ expiresAt }) => expiresAt));

    useEffect(() => {
        if (!isSignedIn) return;
        const isStale = (paths) => paths.includes(FEED) || isUnder("/posts", paths);
        feed.revalidate(filter, area);
        return reads.on("stale", (paths) => isStale(paths) && feed.revalidate(filter, area));
    }, [feed, reads, filter, area, isSignedIn]);

    const items = useMemo(
        () =>
            (posts ?? []).filter(
                (post) =>
                    (filter === "all" || post.type === filter) &&
                    isListed(post, now) &&
                    isWithinRadius(area, post) &&
                    !blockedIds.includes(post.authorId),
            ),
        [posts, filter, now, area, blockedIds],
    );

    return {
        items,
        error,
        hasMore: Boolean(list?.nextCursor),
        isLoading: !list && !error && items.length === 0,
        isLoadingMore: activity === "loadingMore",
        refresh: () => feed.refresh(filter, area),
        loadMore: () => feed.loadMore(filter),
    };
}
