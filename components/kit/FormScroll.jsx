import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { RevealContext } from "../../context/RevealContext";

// Room for the line of hint or error beneath a field.
const MARGIN = 40;

/** A ScrollView that keeps the field being typed in on the screen when the keyboard shortens it. */
export function FormScroll({ className, children, ...props }) {
    const scroller = useRef(null);
    const content = useRef(null);
    const view = useRef({ top: 0, field: null });

    function handleFocus(event) {
        // A field in a sheet is no business of the page behind it.
        event.stopPropagation();
        view.current.field = event.target;
    }

    function handleLayout({ nativeEvent: { layout } }) {
        view.current.field?.measureLayout?.(content.current, (_left, top, _width, height) => {
            const y = Math.min(top, top + height + MARGIN - layout.height);
            if (y > view.current.top) scroller.current?.scrollTo({ y, animated: false });
        });
    }

    function reveal(field) {
        field.measureLayout(content.current, (_left, top) =>
            scroller.current?.scrollTo({ y: Math.max(0, top - MARGIN) }),
        );
    }

    return (
        <ScrollView
            ref={scroller}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
            onLayout={handleLayout}
            {...props}
        >
            <View
                ref={content}
                collapsable={false}
                onFocus={handleFocus}
                onBlur={({ target }) => target === view.current.field && (view.current.field = null)}
                className={className}
            >
                <RevealContext value={reveal}>{children}</RevealContext>
            </View>
        </ScrollView>
    );
}
