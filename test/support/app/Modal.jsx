import { useEffect, useEffectEvent, useRef } from "react";
import { Platform } from "react-native";

const FADE_MILLISECONDS = 10;

const HostModal = "Modal";

/** React Native's own mock, except that on iOS it says when it has faded out, as the real one does. */
export default function Modal({ visible, onDismiss, ...props }) {
    const wasVisible = useRef(false);
    const handleFaded = useEffectEvent(() => onDismiss?.());

    useEffect(() => {
        const isLeaving = Platform.OS === "ios" && wasVisible.current && !visible;
        wasVisible.current = visible;
        const timer = isLeaving && setTimeout(() => handleFaded(), FADE_MILLISECONDS);
        return () => clearTimeout(timer);
    }, [visible]);

    return visible ? <HostModal visible {...props} /> : null;
}
