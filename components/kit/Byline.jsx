import { View } from "react-native";
import { Text } from "./Text";

/** Short facts with dots between them. It wraps between facts, so that "2.0 km" stays in one piece. */
export function Byline({ parts }) {
    const facts = parts.filter(Boolean);
    return (
        <View className="flex-row flex-wrap gap-x-1.5">
            {facts.map((fact, index) => (
                <View key={index} className="max-w-full flex-row gap-x-1.5">
                    <Text variant="small" tone="muted" className="shrink">
                        {fact}
                    </Text>
                    {index < facts.length - 1 && (
                        <Text variant="small" tone="muted" aria-hidden>
                            ·
                        </Text>
                    )}
                </View>
            ))}
        </View>
    );
}
