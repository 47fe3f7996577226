import { parseISO } from "date-fns/parseISO";
import { useRouter } from "expo-router";
import { Pressable, View } from "react-native";
import { sidesOf } from "../../utils/exchangeWording";
import { formatDate } from "../../utils/format";
import { MATCH_LOOKS } from "../../utils/matchWording";
import { POST_KINDS } from "../../utils/postKinds";
import { Byline, Icon, Panel, Text } from "../kit";
import { Side } from "./Side";

/** What passed between the member and one business. It leads to their chat while there is one. */
function Dealing({ exchange, sides }) {
    const router = useRouter();
    const { businessName, responseId } = exchange[sides[0]];
    return (
        <Pressable
            role="button"
            disabled={!responseId}
            onPress={() => router.push(`/chat/${responseId}`)}
            className="gap-2 active:opacity-70"
        >
            <View className="flex-row items-center gap-3">
                <Text variant="strong" className="flex-1">
                    {businessName}
                </Text>
                {responseId && <Icon name="chevron-forward" tone="muted" />}
            </View>
            {sides.map((side) => (
                <Side key={side} side={side} {...exchange[side]} />
            ))}
        </Pressable>
    );
}

export function ExchangeRow({ exchange }) {
    const isRing = exchange.kind === "ring";
    const { label } = isRing ? MATCH_LOOKS.ring : POST_KINDS[exchange.kind];
    const dealings = isRing ? sidesOf(exchange).map((side) => [side]) : [sidesOf(exchange)];
    return (
        <Panel className="gap-2">
            {dealings.map((sides) => (
                <Dealing key={sides[0]} exchange={exchange} sides={sides} />
            ))}
            <Byline parts={[label, formatDate(parseISO(exchange.date))]} />
        </Panel>
    );
}
