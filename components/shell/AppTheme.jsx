import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ModalTurnProvider } from "../../context/ModalTurnContext";
import { PaletteProvider, usePalette } from "../../context/PaletteContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsOffline } from "../../hooks/useIsOffline";
import { ThemeScope } from "../kit";

// The window and the router each paint a ground of their own, which shows while screens move.
function Grounds({ children }) {
    const { page } = usePalette();
    useEffect(() => {
        setBackgroundColorAsync(page);
    }, [page]);

    const colors = { ...DefaultTheme.colors, background: page, card: page };
    return <ThemeProvider value={{ ...DefaultTheme, colors }}>{children}</ThemeProvider>;
}

/** What the kit needs around it: colours for light, dark and offline, the keyboard's place, and turns for modals. */
export function AppTheme({ children }) {
    const isOffline = useIsOffline();
    useAnnouncement(isOffline && "Offline");
    return (
        <PaletteProvider isOffline={isOffline}>
            <StatusBar style="auto" />
            <Grounds>
                <KeyboardProvider preload={false}>
                    <ModalTurnProvider>
                        <ThemeScope>{children}</ThemeScope>
                    </ModalTurnProvider>
                </KeyboardProvider>
            </Grounds>
        </PaletteProvider>
    );
}
