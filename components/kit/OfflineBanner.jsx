import { View } from "react-native";
import { useIsOffline } from "../../hooks/useIsOffline";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function OfflineBanner() {
    if (!useIsOffline()) return null;
    return (
        <View role="status" className="flex-row items-center justify-center gap-2 bg-orange-fill px-5 py-1.5">
            <Icon name="cloud-offline" size={16} tone="white" />
            <Text variant="action" tone="white">
                Offline
            </Text>
        </View>
    );
}
