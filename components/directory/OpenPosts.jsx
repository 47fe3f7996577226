import { isListed } from "@goodturn/rules/postLife";
import { useNow } from "../../hooks/useNow";
import { usePagedList } from "../../hooks/usePagedList";
import { Button, LoadingState, Notice } from "../kit";

/** The open posts at `path`, for a page or sheet that scrolls by itself. `renderPost` gets the post and the time. */
export function OpenPosts({ path, renderPost, empty }) {
    const { items, error, isLoading, hasMore, isLoadingMore, loadMore, refresh } = usePagedList(path);
    const now = useNow(items.map(({ expiresAt }) => expiresAt));
    const posts = items.filter((post) => isListed(post, now));

    if (isLoading) return <LoadingState count={1} isCompact />;
    if (posts.length === 0)
        return error ? <Notice tone="grey" message={error.message} onAction={refresh} /> : empty;
    return (
        <>
            {posts.map((post) => renderPost(post, now))}
            {hasMore && <Notice tone="grey" message={error?.message} />}
            {hasMore && (
                <Button
                    isCompact
                    variant="quiet"
                    label="More posts"
                    isBusy={isLoadingMore}
                    onPress={loadMore}
                />
            )}
        </>
    );
}
