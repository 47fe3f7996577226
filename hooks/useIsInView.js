import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange) {
    const subscription = AppState.addEventListener("change", onChange);
    return () => subscription.remove();
}

const isAppInFront = () => AppState.currentState !== "background";

/** Whether the member can see this screen: it is on top, and so is the app. */
export function useIsInView() {
    const isFocused = useIsFocused();
    return useSyncExternalStore(subscribe, isAppInFront) && isFocused;
}
