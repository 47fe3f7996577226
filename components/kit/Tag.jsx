import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Tag({ label, icon, tone = "accent", className = "" }) {
    return (
        <View
            className={`max-w-full flex-row items-center gap-1.5 rounded-full border px-2.5 py-1 bg-${tone}-tint border-${tone}-edge ${className}`}
        >
            {icon && <Icon name={icon} size={14} tone={tone} />}
            <Text variant="label" tone={tone} className="shrink">
                {label}
            </Text>
        </View>
    );
}
