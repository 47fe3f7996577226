import { useRouter } from "expo-router";
import { View } from "react-native";
import { summariseMatches } from "../../utils/matchWording";
import { Icon, Panel, Text } from "../kit";

/** The way from Home to all of the member's matches and rings, while they have any. */
export function MatchesLink({ gathered }) {
    const router = useRouter();
    const summary = summariseMatches(gathered);
    if (!summary) return null;

    return (
        <Panel
            isFlush
            aria-label="Your matches"
            accessibilityHint={summary}
            onPress={() => router.push("/screens/matches")}
            className="flex-row items-center gap-2 px-3 py-1.5 roomy:gap-3"
        >
            <Icon name="sparkles" tone="purple" />
            <View className="flex-1">
                <Text variant="smallStrong">Your matches</Text>
                <Text variant="small" tone="muted">
                    {summary}
                </Text>
            </View>
            <Icon name="chevron-forward" tone="muted" />
        </Panel>
    );
}
