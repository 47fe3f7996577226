import { useRef } from "react";
import { useTabReselect } from "./useTabReselect";

/** A paged read as the props of a tab's List. Pressing the active tab goes to the top and refreshes. */
export function useTabList({ items, error, isLoading, hasMore, refresh, loadMore }) {
    const ref = useRef(null);
    useTabReselect(() => {
        ref.current?.scrollToOffset({ offset: 0, animated: true });
        refresh();
    });
    return { ref, items, error, isLoading, hasMore, onRefresh: refresh, onLoadMore: loadMore };
}
