import { useNavigation } from "expo-router";
import { useEffect } from "react";

/** Calls back when the member presses the tab that they are already on. */
export function useTabReselect(onReselect) {
    const navigation = useNavigation();
    useEffect(
        () => navigation.addListener("tabPress", () => navigation.isFocused() && onReselect()),
        [navigation, onReselect],
    );
}
