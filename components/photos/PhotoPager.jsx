import { useImperativeHandle, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

/** Photos side by side, one to a swipe, filling the parent. `ref.turnTo(index)` moves it. */
export function PhotoPager({ ref, photos, index, onIndexChange, renderPhoto }) {
    const scroller = useRef(null);
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    const turnTo = (page, animated = true) => scroller.current?.scrollTo({ x: page * width, animated });
    useImperativeHandle(ref, () => ({ turnTo }));

    function handleScroll({ nativeEvent }) {
        const page = Math.round(nativeEvent.contentOffset.x / width);
        if (page in photos) onIndexChange(page);
    }

    return (
        <ScrollView
            ref={scroller}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={32}
            onScroll={handleScroll}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            onContentSizeChange={() => turnTo(index, false)}
        >
            {photos.map((photo, page) => (
                <View key={page} className="overflow-hidden" style={{ width, height }}>
                    {renderPhoto(photo, `Photo ${page + 1} of ${photos.length}`, page)}
                </View>
            ))}
        </ScrollView>
    );
}
