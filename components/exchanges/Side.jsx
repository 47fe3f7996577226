import { View } from "react-native";
import { SIDES } from "../../utils/exchangeWording";
import { formatMoney } from "../../utils/format";
import { IconTile, Text } from "../kit";

/** One thing given or received, with its value if it has one. */
export function Side({ side, label = SIDES[side].label, what, amount, currency }) {
    const { icon, tone } = SIDES[side];
    return (
        <View accessible className="flex-row gap-3">
            <IconTile icon={icon} tone={tone} size={32} />
            <View className="flex-1">
                <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                    <Text variant="label" tone={tone}>
                        {label}
                    </Text>
                    {currency && <Text variant="smallStrong">{formatMoney(amount, currency)}</Text>}
                </View>
                <Text variant="small">{what}</Text>
            </View>
        </View>
    );
}
