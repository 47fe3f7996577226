import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ClearOfEdges } from "./ClearOfEdges";
import { OfflineBanner } from "./OfflineBanner";

/**
 * A whole page: clear of the status bar and the keyboard, and no wider than reads well.
 * `footer` stays at the foot, above the keyboard; `backdrop` fills the window behind everything.
 */
export function Screen({ footer, backdrop, children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <View className="flex-1 overflow-hidden bg-page">
            {backdrop}
            <ClearOfEdges>
                <OfflineBanner />
                <View className="w-full max-w-page flex-1 self-center">{children}</View>
                {footer ? (
                    <View className="border-t border-line bg-page" style={{ paddingBottom: bottom }}>
                        <View className="w-full max-w-page gap-3 self-center px-5 py-3">{footer}</View>
                    </View>
                ) : null}
            </ClearOfEdges>
        </View>
    );
}
