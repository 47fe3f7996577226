import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const AT_REST = { x: 0, y: 0, scale: 1 };
const GREATEST_SCALE = 5;

/** Enlarges a full-screen child under a pinch, keeping the pinched point beneath the fingers until they lift. */
export function Magnifier({ children }) {
    const { width, height } = useWindowDimensions();
    const grip = useSharedValue({ x: 0, y: 0 });
    const view = useSharedValue(AT_REST);

    const pinch = Gesture.Pinch()
        .onStart(({ focalX, focalY }) => {
            grip.set({ x: focalX - width / 2, y: focalY - height / 2 });
        })
        .onUpdate(({ focalX, focalY, scale: pinched, numberOfPointers }) => {
            if (numberOfPointers < 2) return;
            const scale = clamp(pinched, 1, GREATEST_SCALE);
            const { x, y } = grip.get();
            view.set({ scale, x: focalX - width / 2 - x * scale, y: focalY - height / 2 - y * scale });
        })
        .onEnd(() => {
            view.set(withTiming(AT_REST));
        });

    const style = useAnimatedStyle(() => {
        const { x, y, scale } = view.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <GestureDetector gesture={pinch} touchAction="pan-x">
            <Animated.View style={StyleSheet.absoluteFill}>
                <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>
            </Animated.View>
        </GestureDetector>
    );
}
