import { ringStateAt } from "@goodturn/rules/rings";
import { useLocalSearchParams } from "expo-router";
import { AbsentRecord, Card, InnerScreen, Section, Tag, Text } from "../../../components/kit";
import { RingAnswer } from "../../../components/rings/RingAnswer";
import { RingDiagram } from "../../../components/rings/RingDiagram";
import { RingLegs } from "../../../components/rings/RingLegs";
import { useNow } from "../../../hooks/useNow";
import { useServerData } from "../../../hooks/useServerData";
import { describeRing, RING_LOOKS } from "../../../utils/ringWording";

const HEADER = { label: "Each gives to the next", title: "Your ring", fallback: "/screens/matches" };

function RingPage({ ring }) {
    const now = useNow([ring.expiresAt]);
    const state = ringStateAt(ring, now);

    return (
        <InnerScreen {...HEADER} footer={state === "proposed" && <RingAnswer ring={ring} now={now} />}>
            <Card tone={RING_LOOKS[state].tone} className="gap-3">
                <Tag {...RING_LOOKS[state]} className="self-start" />
                <RingDiagram seats={ring.seats} />
                <Text aria-live="polite">{describeRing(ring, now)}</Text>
            </Card>
            <Section title="Who gives what">
                <RingLegs seats={ring.seats} ringState={state} />
            </Section>
        </InnerScreen>
    );
}

export default function RingDetail() {
    const { id } = useLocalSearchParams();
    const { data: ring, error, refresh } = useServerData(`/rings/${encodeURIComponent(id)}`);
    if (ring) return <RingPage ring={ring} />;

    return (
        <InnerScreen {...HEADER}>
            <AbsentRecord
                error={error}
                onRetry={refresh}
                icon="sync-outline"
                message="This ring isn't available."
            />
        </InnerScreen>
    );
}
