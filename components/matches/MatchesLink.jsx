import { useRouter } from "expo-router";
import { summariseMatches } from "../../utils/matchWording";
import { SettingsRow } from "../kit";

/** The way from Home to all of the member's matches and rings, while they have any. */
export function MatchesLink({ gathered }) {
    const router = useRouter();
    const summary = summariseMatches(gathered);
    if (!summary) return null;

    return (
        <SettingsRow
            icon="sparkles"
            tone="purple"
            label="Your matches"
            detail={summary}
            onPress={() => router.push("/screens/matches")}
        />
    );
}
