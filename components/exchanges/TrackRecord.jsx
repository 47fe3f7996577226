import { View } from "react-native";
import { useServerData } from "../../hooks/useServerData";
import { formatCount, formatNumber } from "../../utils/format";
import { Icon, Text } from "../kit";

function Fact({ icon, children }) {
    return (
        <View className="flex-row items-center gap-2">
            <Icon name={icon} size={16} tone="green" />
            <Text variant="smallStrong" className="shrink">
                {children}
            </Text>
        </View>
    );
}

export function TrackRecord({ memberId }) {
    const { data: record } = useServerData(`/members/${memberId}/track-record`);
    if (!record?.exchangeCount) return null;

    const { exchangeCount, partnerCount, referenceCount, wouldDealAgainCount } = record;
    const partners = partnerCount > 0 ? ` with ${formatCount(partnerCount, "business", "businesses")}` : "";
    return (
        <View className="gap-1">
            <Fact icon="checkmark-done">{`${formatCount(exchangeCount, "exchange")} completed${partners}`}</Fact>
            {referenceCount > 0 && (
                <Fact icon="ribbon">{`${formatNumber(wouldDealAgainCount)} of ${formatNumber(referenceCount)} would deal again`}</Fact>
            )}
        </View>
    );
}
