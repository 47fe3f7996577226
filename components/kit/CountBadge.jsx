import { View } from "react-native";
import { formatNumber } from "../../utils/format";
import { Text } from "./Text";

const MOST_SHOWN = 99;

/** Hidden from screen readers: the control that it sits on says the count in its label. */
export function CountBadge({ count, tone = "red", className = "" }) {
    if (!count) return null;
    return (
        <View
            aria-hidden
            className={`h-5 min-w-5 items-center justify-center rounded-full px-1.5 bg-${tone}-fill ${className}`}
        >
            <Text variant="caption" tone="white" maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {count > MOST_SHOWN ? `${formatNumber(MOST_SHOWN)}+` : formatNumber(count)}
            </Text>
        </View>
    );
}
