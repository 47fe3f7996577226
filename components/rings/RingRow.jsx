import { ringStateAt } from "@goodturn/rules/rings";
import { useRouter } from "expo-router";
import { awaitsOwnAnswer, nameOthers, RING_LOOKS } from "../../utils/ringWording";
import { SettingsRow } from "../kit";

export function RingRow({ ring, now }) {
    const router = useRouter();
    const { label, tone } = RING_LOOKS[ringStateAt(ring, now)];

    return (
        <SettingsRow
            icon="sync"
            tone={tone}
            label={nameOthers(ring)}
            detail={awaitsOwnAnswer(ring, now) ? "Waiting for your answer" : label}
            onPress={() => router.push(`/ring/${ring.id}`)}
        />
    );
}
