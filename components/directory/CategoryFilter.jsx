import { CATEGORY_LABELS } from "@goodturn/rules/members";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { Pill } from "../kit";

export function CategoryFilter({ value, onChange }) {
    // The category that the page opened with goes first, where it can be seen.
    const [categories] = useState(() =>
        Object.keys(CATEGORY_LABELS).sort((a, b) => Number(b === value) - Number(a === value)),
    );
    return (
        <View role="radiogroup" aria-label="Category">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-1.5 px-5 pb-1 pt-3"
            >
                {[null, ...categories].map((category) => (
                    <Pill
                        key={String(category)}
                        label={CATEGORY_LABELS[category] ?? "All"}
                        isSelected={category === value}
                        onPress={() => onChange(category)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}
