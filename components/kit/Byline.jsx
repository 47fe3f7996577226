import { View } from "react-native";
import { Text } from "./Text";

/** Short facts with dots between them. It wraps between facts, and clips the dot that would start a line. */
export function Byline({ parts }) {
    return (
        <View className="max-w-full overflow-hidden">
            <View className="-ml-4 flex-row flex-wrap">
                {parts.filter(Boolean).map((fact, index) => (
                    <View key={index} className="max-w-full flex-row">
                        <Text variant="small" tone="muted" aria-hidden className="w-4 shrink-0 text-center">
                            ·
                        </Text>
                        <Text variant="small" tone="muted" className="shrink">
                            {fact}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}
