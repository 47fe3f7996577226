import { Stack } from "expo-router";
import { useMessageAnnouncements } from "../../hooks/useMessageAnnouncements";
import { useNotifier } from "../../hooks/useNotifier";

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: "(tabs)" };

/** Every route in this folder is for signed-in members with a profile. */
export default function MemberStack() {
    useNotifier();
    useMessageAnnouncements();
    return <Stack screenOptions={{ headerShown: false }} />;
}
