import { View } from "react-native";
import { Text } from "./Text";

/** A page's heading: a dotted label, the title with its last word in the accent colour, and a short rule. */
export function Heading({ label, title, variant = "heading", hasRule = true, className = "" }) {
    const lastWordAt = title.search(/\S+$/);
    return (
        <View className={`gap-1 ${className}`}>
            {label ? (
                <View className="flex-row items-center gap-2">
                    <View className="h-2 w-2 rounded-full bg-accent" />
                    <Text variant="label" tone="muted" maxFontSizeMultiplier={1.4} className="shrink">
                        {label}
                    </Text>
                </View>
            ) : null}
            <Text variant={variant} role="heading">
                {title.slice(0, lastWordAt)}
                <Text variant={variant} tone={lastWordAt > 0 ? "accent" : "ink"}>
                    {title.slice(lastWordAt)}
                </Text>
            </Text>
            {hasRule && <View className="mt-1.5 h-1 w-12 rounded-full bg-accent" />}
        </View>
    );
}
