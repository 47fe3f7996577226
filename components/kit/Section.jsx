import { View } from "react-native";
import { Text } from "./Text";

/** A labelled group of rows or fields. With no children it is a divider in a list. */
export function Section({ title, className = "", children }) {
    return (
        <View className={`gap-3 ${className}`}>
            <View className="flex-row items-center gap-3">
                <Text variant="label" tone="muted" role="heading" aria-level={2} className="shrink">
                    {title}
                </Text>
                <View className="h-px flex-1 bg-line" />
            </View>
            {children}
        </View>
    );
}
