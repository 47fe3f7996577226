import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { usePalette } from "../../context/PaletteContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { keepLeftToRight } from "../../utils/textDirection";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

function ToastCard({ title, message, tone, icon, onPress }) {
    const { shadow } = usePalette();
    useAnnouncement([title, message].filter(Boolean).join(". "));

    function handlePress() {
        Toast.hide();
        onPress?.();
    }

    return (
        <Pressable
            role="button"
            onPress={handlePress}
            className="w-[92%] max-w-md flex-row items-center gap-3 rounded-3xl border border-line bg-card p-3 active:opacity-70"
            style={{ boxShadow: `0 8px 24px ${shadow}` }}
        >
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1">
                <Text variant="strong" numberOfLines={2}>
                    {keepLeftToRight(title)}
                </Text>
                {message ? (
                    <Text variant="small" tone="muted" numberOfLines={3}>
                        {message}
                    </Text>
                ) : null}
            </View>
        </Pressable>
    );
}

// The library parks a finished toast off screen, where a screen reader would still find it.
const LAYOUTS = { card: ({ isVisible, props }) => isVisible && <ToastCard {...props} /> };

/** Draws what `showToast` raises. */
export function ToastHost() {
    return <Toast type="card" config={LAYOUTS} topOffset={useSafeAreaInsets().top + 8} />;
}
