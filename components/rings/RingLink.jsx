import { useRouter } from "expo-router";
import { Button } from "../kit";

/** Leads from a response that is a ring's leg to the ring. For any other response it is nothing. */
export function RingLink({ response: { ringLeg } }) {
    const router = useRouter();
    if (!ringLeg) return null;

    return (
        <Button
            variant="quiet"
            isCompact
            icon="sync"
            label="See the whole ring"
            onPress={() => router.navigate(`/ring/${ringLeg.ringId}`)}
        />
    );
}
