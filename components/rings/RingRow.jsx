import { ringStateAt } from "@goodturn/rules/rings";
import { useRouter } from "expo-router";
import { awaitsOwnAnswer, businessOf, RING_LOOKS } from "../../utils/ringWording";
import { SettingsRow } from "../kit";

export function RingRow({ ring, now }) {
    const router = useRouter();
    const { label, tone } = RING_LOOKS[ringStateAt(ring, now)];

    return (
        <SettingsRow
            icon="sync"
            tone={tone}
            label={ring.seats.slice(1).map(businessOf).join(" and ")}
            detail={awaitsOwnAnswer(ring, now) ? "Waiting for your answer" : label}
            onPress={() => router.push(`/ring/${ring.id}`)}
        />
    );
}
