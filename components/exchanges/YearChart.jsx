import { View } from "react-native";
import { SIDES } from "../../utils/exchangeWording";
import { formatMoney, formatNumber } from "../../utils/format";
import { Card, Text } from "../kit";

function BarPair({ title, figures, format }) {
    const longest = Math.max(figures.given, figures.received, 1);
    return (
        <View className="gap-2">
            <Text variant="label" tone="muted">
                {title}
            </Text>
            {Object.entries(SIDES).map(([side, { label, tone }]) => (
                <View key={side} accessible className="gap-1">
                    <View className="flex-row flex-wrap justify-between gap-x-3">
                        <Text variant="small">{label}</Text>
                        <Text variant="smallStrong">{format(figures[side])}</Text>
                    </View>
                    <View className="h-2 overflow-hidden rounded-full bg-track">
                        <View
                            className={`h-2 rounded-full bg-${tone}-fill`}
                            style={{ width: `${(100 * figures[side]) / longest}%` }}
                        />
                    </View>
                </View>
            ))}
        </View>
    );
}

/** Each currency has bars and a scale of its own. */
export function YearChart({ summary: { year, counts, totals } }) {
    return (
        <Card tone="green" className="gap-5">
            <BarPair title={`Good turns in ${formatNumber(year)}`} figures={counts} format={formatNumber} />
            {totals.map(({ currency, ...figures }) => (
                <BarPair
                    key={currency}
                    title={`Agreed value in ${currency}`}
                    figures={figures}
                    format={(amount) => formatMoney(amount, currency)}
                />
            ))}
        </Card>
    );
}
