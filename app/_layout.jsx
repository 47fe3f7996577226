import { SpaceGrotesk_400Regular } from "@expo-google-fonts/space-grotesk/400Regular";
import { SpaceGrotesk_500Medium } from "@expo-google-fonts/space-grotesk/500Medium";
import { SpaceGrotesk_700Bold } from "@expo-google-fonts/space-grotesk/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { DialogHost, ToastHost } from "../components/kit";
import { AppTheme } from "../components/shell/AppTheme";
import { DialogProvider } from "../context/DialogContext";
import { useLinkAfterSignIn } from "../hooks/useLinkAfterSignIn";
import { useSession } from "../hooks/useSession";

export { CrashPage as ErrorBoundary } from "../components/shell/CrashPage";

const FONTS = { SpaceGrotesk_400Regular, SpaceGrotesk_500Medium, SpaceGrotesk_700Bold, ...Ionicons.font };

SplashScreen.preventAutoHideAsync();

export default function AppFrame() {
    const { status } = useSession();
    const [hasFonts, fontError] = useFonts(FONTS);
    const isReady = status !== "restoring" && (hasFonts || Boolean(fontError));
    useLinkAfterSignIn(status);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <AppTheme>
            <DialogProvider>
                <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Protected guard={status === "signedIn"}>
                        <Stack.Screen name="(member)" />
                    </Stack.Protected>
                    <Stack.Protected guard={status === "needsProfile"}>
                        <Stack.Screen name="setup" />
                    </Stack.Protected>
                    <Stack.Protected guard={status === "signedOut"}>
                        <Stack.Screen name="welcome" />
                        <Stack.Screen name="screens/sign-in" />
                    </Stack.Protected>
                </Stack>
                <DialogHost />
                <ToastHost />
            </DialogProvider>
        </AppTheme>
    );
}
