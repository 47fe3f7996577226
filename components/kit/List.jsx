import { LegendList } from "@legendapp/list";
import { useRef, useState } from "react";
import { RefreshControl, View } from "react-native";
import { useBottomRoom } from "../../context/BottomRoomContext";
import { usePalette } from "../../context/PaletteContext";
import { Notice } from "./Notice";
import { Spinner } from "./Spinner";
import { FailedState, LoadingState } from "./States";

const idOf = (item) => item.id;

/**
 * A recycling list with all its states. Rows are reused, so they should hold no state of their own.
 * `renderItem` gets `{item, index}`; `header`, `empty` and `skeleton` are elements. Other props go to LegendList.
 */
export function List({
    items,
    renderItem,
    header,
    empty,
    skeleton,
    isLoading = false,
    error,
    onRefresh,
    hasMore = false,
    onLoadMore,
    ...props
}) {
    const palette = usePalette();
    const bottomRoom = useBottomRoom();
    const [isPulled, setIsPulled] = useState(false);
    const lastExtended = useRef(null);

    function askForMore() {
        if (!hasMore || lastExtended.current === items) return;
        lastExtended.current = items;
        onLoadMore();
    }

    // LegendList misses an end that is reached within 0.7 seconds of the last, as in a quick run of flicks.
    function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        if (contentSize.height - contentOffset.y < 3 * layoutMeasurement.height) askForMore();
    }

    function handlePull() {
        setIsPulled(true);
        Promise.allSettled([onRefresh()]).then(() => setIsPulled(false));
    }

    function renderState() {
        if (items?.length > 0) {
            if (error) return <Notice tone="grey" message={error.message} onAction={onRefresh} />;
            return hasMore && <Spinner />;
        }
        if (error) return <FailedState message={error.message} onRetry={onRefresh} />;
        return isLoading ? (skeleton ?? <LoadingState />) : empty;
    }

    return (
        <LegendList
            data={items ?? []}
            keyExtractor={idOf}
            renderItem={(row) => <View className="px-5 pb-3">{renderItem(row)}</View>}
            recycleItems
            estimatedItemSize={180}
            // With averages on, LegendList comes out too short for tall rows, and the last are out of reach.
            enableAverages={false}
            // Enough spare rows for a run of short ones, or a phone turned upright.
            initialContainerPoolRatio={3}
            // New rows arrive at the top, where they should push into view.
            maintainVisibleContentPosition={false}
            keyboardShouldPersistTaps="handled"
            style={{ flex: 1 }}
            ListHeaderComponent={
                <View className={header ? "gap-3 px-5 py-3 roomy:gap-4 roomy:py-4" : "h-3"}>{header}</View>
            }
            ListFooterComponent={
                <View className="px-5" style={{ paddingBottom: bottomRoom }}>
                    {renderState()}
                </View>
            }
            onScroll={handleScroll}
            onEndReached={askForMore}
            onEndReachedThreshold={1}
            refreshControl={
                onRefresh && (
                    <RefreshControl
                        refreshing={isPulled}
                        onRefresh={handlePull}
                        tintColor={palette.accent}
                        colors={[palette.accent]}
                        progressBackgroundColor={palette.card}
                    />
                )
            }
            {...props}
        />
    );
}
