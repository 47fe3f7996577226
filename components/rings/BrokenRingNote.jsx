import { useServerData } from "../../hooks/useServerData";
import { Text } from "../kit";

/** Warns in the chat of a leg that still stands when another has fallen through. */
export function BrokenRingNote({ response: { ringLeg, state } }) {
    const { data: ring } = useServerData(ringLeg && state === "accepted" ? `/rings/${ringLeg.ringId}` : null);
    if (ring?.state !== "broken") return null;

    return (
        <Text variant="smallStrong" tone="red">
            Another part of this ring fell through.
        </Text>
    );
}
