import { usePagedList } from "../../hooks/usePagedList";
import { List } from "./List";

/** A List of whatever `path` answers, page by page. */
export function PagedList({ path, ...list }) {
    const { items, error, isLoading, hasMore, refresh, loadMore } = usePagedList(path);
    return (
        <List {...{ items, error, isLoading, hasMore }} onRefresh={refresh} onLoadMore={loadMore} {...list} />
    );
}
