import { View } from "react-native";
import { formatNumber } from "../../utils/format";
import { Text } from "../kit";

export function PageCount({ index, count, className = "" }) {
    return (
        <View className={`pointer-events-none rounded-full bg-scrim px-3 py-1 ${className}`}>
            <Text
                variant="smallStrong"
                tone="white"
            >{`${formatNumber(index + 1)} of ${formatNumber(count)}`}</Text>
        </View>
    );
}
