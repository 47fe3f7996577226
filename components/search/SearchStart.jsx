import { CATEGORY_LABELS } from "@goodturn/rules/members";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { useMember } from "../../hooks/useMember";
import { formatRadius } from "../../utils/format";
import { withQuery } from "../../utils/paths";
import { Pill, ScrollBody, Section, SettingsRow } from "../kit";
import { SavedSearches } from "./SavedSearches";

/** What the search page offers while nothing is typed. */
export function SearchStart({ onOpenSaved }) {
    const router = useRouter();
    const { radiusKm } = useMember();
    const browse = (category) => router.push(withQuery("/screens/businesses", { category }));

    return (
        <ScrollBody className="gap-6" keyboardDismissMode="on-drag">
            <SettingsRow
                icon="storefront"
                tone="blue"
                label="Businesses nearby"
                detail={`Who does what within ${formatRadius(radiusKm)}`}
                onPress={() => browse(null)}
            />
            <SavedSearches onOpen={onOpenSaved} />
            <Section title="Businesses by category">
                <View className="flex-row flex-wrap gap-2">
                    {Object.entries(CATEGORY_LABELS).map(([category, label]) => (
                        <Pill key={category} role="button" label={label} onPress={() => browse(category)} />
                    ))}
                </View>
            </Section>
        </ScrollBody>
    );
}
