import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useIsAsking } from "../../context/DialogContext";
import { DialogHost } from "./DialogHost";
import { FormScroll } from "./FormScroll";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

const CLOSING = { distance: 100, speed: 800, milliseconds: 400 };
const FRAME = { width: "100%", maxWidth: 640, marginTop: 24, flexShrink: 1 };

function SheetPanel({ title, onClose, children }) {
    const { bottom } = useSafeAreaInsets();
    const drop = useSharedValue(0);
    const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

    const drag = Gesture.Pan()
        .activeOffsetY(8)
        .onUpdate(({ translationY }) => {
            drop.set(Math.max(0, translationY));
        })
        .onEnd(({ translationY, velocityY }, isReleased) => {
            const isClosing = isReleased && (translationY > CLOSING.distance || velocityY > CLOSING.speed);
            if (isClosing) scheduleOnRN(onClose);
            // It rises again even then, since a busy sheet may decline to close.
            drop.set(withDelay(isClosing ? CLOSING.milliseconds : 0, withTiming(0)));
        });

    return (
        <Animated.View style={[FRAME, dropped]}>
            <View
                className="shrink rounded-t-[32px] border border-b-0 border-line bg-page"
                style={{ paddingBottom: bottom }}
            >
                <GestureDetector gesture={drag}>
                    <View collapsable={false}>
                        <View className="mt-3 h-1.5 w-12 self-center rounded-full bg-line" />
                        <View className="flex-row items-center gap-3 py-1 pl-5 pr-3">
                            <Text variant="title" role="heading" numberOfLines={3} className="flex-1">
                                {title}
                            </Text>
                            <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
                        </View>
                    </View>
                </GestureDetector>
                <FormScroll className="gap-4 px-5 pb-6 pt-2">{children}</FormScroll>
            </View>
        </Animated.View>
    );
}

/**
 * A short task at the foot of the screen, which closes when its head is dragged down.
 * Closing unmounts the children, so keep typed text in the parent.
 */
export function Sheet({ title, isOpen, onClose, children }) {
    const isAsking = useIsAsking();
    return (
        <Overlay label={title} isOpen={isOpen} isCovered={isAsking} onClose={onClose} align="flex-end">
            <SheetPanel title={title} onClose={onClose}>
                {children}
            </SheetPanel>
            <DialogHost />
        </Overlay>
    );
}
