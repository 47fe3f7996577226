import { Button } from "./Button";
import { Notice } from "./Notice";
import { LoadingState } from "./States";
import { Text } from "./Text";

/**
 * The states of a paged `list` inside a page or sheet that scrolls by itself. `children` are its rows, and
 * `empty` is a sentence or an element. With a `moreLabel` it offers the next page.
 */
export function ShortList({ list, empty, moreLabel, children }) {
    const { items, error, isLoading, hasMore, isLoadingMore, refresh, loadMore } = list;
    if (isLoading) return <LoadingState count={1} isCompact />;
    if (items.length === 0 && !error && !hasMore) {
        return typeof empty === "string" ? (
            <Text variant="small" tone="muted">
                {empty}
            </Text>
        ) : (
            empty
        );
    }

    return (
        <>
            {children}
            <Notice tone="grey" message={error?.message} onAction={refresh} />
            {hasMore && moreLabel ? (
                <Button
                    isCompact
                    variant="quiet"
                    label={moreLabel}
                    isBusy={isLoadingMore}
                    onPress={loadMore}
                />
            ) : null}
        </>
    );
}
