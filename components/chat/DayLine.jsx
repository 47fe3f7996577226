import { View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { formatDay } from "../../utils/format";
import { Text } from "../kit";

export function DayLine({ instant }) {
    return (
        <View className="flex-row items-center gap-3 py-3">
            <View className="h-px flex-1 bg-line" />
            <Text variant="label" tone="muted">
                {formatDay(instant, useNow())}
            </Text>
            <View className="h-px flex-1 bg-line" />
        </View>
    );
}
