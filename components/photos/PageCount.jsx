import { View } from "react-native";
import { Text } from "../kit";

export function PageCount({ index, count, className = "" }) {
    return (
        <View className={`pointer-events-none rounded-full bg-scrim px-3 py-1 ${className}`}>
            <Text variant="smallStrong" tone="white">{`${index + 1} / ${count}`}</Text>
        </View>
    );
}
