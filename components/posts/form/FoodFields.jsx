import { ALLERGEN_LABELS } from "@goodturn/rules/allergens";
import { POST_LENGTHS } from "@goodturn/rules/postFields";
import { View } from "react-native";
import { Field, FormField, FormTextField, Pill } from "../../kit";
import { DeadlineField } from "./DeadlineField";

function AllergenChips({ value, onChange, error }) {
    const chosen = value ?? [];

    // Unticking the last one is not a promise that there are none.
    function toggle(allergen) {
        const next = chosen.includes(allergen)
            ? chosen.filter((other) => other !== allergen)
            : [...chosen, allergen];
        onChange(next.length > 0 ? next : null);
    }

    return (
        <Field label="Allergens" hint="Tick all that it contains or may contain." error={error}>
            <View role="radiogroup" aria-label="Allergens" className="flex-row flex-wrap gap-2">
                <Pill
                    label="Not stated"
                    tone="grey"
                    className="grow"
                    isSelected={!value}
                    onPress={() => onChange(null)}
                />
                <Pill
                    label="None of these"
                    tone="green"
                    className="grow"
                    isSelected={value?.length === 0}
                    onPress={() => onChange([])}
                />
            </View>
            <View className="flex-row flex-wrap gap-2">
                {Object.entries(ALLERGEN_LABELS).map(([allergen, label]) => (
                    <Pill
                        key={allergen}
                        role="checkbox"
                        label={label}
                        tone="amber"
                        isSelected={chosen.includes(allergen)}
                        onPress={() => toggle(allergen)}
                    />
                ))}
            </View>
        </Field>
    );
}

export function FoodFields({ control }) {
    return (
        <>
            <FormField as={DeadlineField} control={control} name="bestBefore" deadline="bestBefore" />
            <FormField as={AllergenChips} control={control} name="allergens" />
            <FormTextField
                control={control}
                name="pickupNote"
                label="Pickup note (optional)"
                placeholder="e.g. Side door, bring a bag"
                hint="Everyone nearby can read this."
                max={POST_LENGTHS.pickupNote.max}
            />
            <FormField as={DeadlineField} control={control} name="useBy" deadline="useBy" />
        </>
    );
}
