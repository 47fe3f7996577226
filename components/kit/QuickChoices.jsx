import { useState } from "react";
import { View } from "react-native";
import { Pill } from "./ChoicePills";

/** `choices` of `{label, value}` that fill the field called `label` in one tap. */
export function QuickChoices({ label, choices, value, onChange }) {
    // "In 2 hours" moves with the clock, and has to stay lit when it does.
    const [tapped, setTapped] = useState(null);
    const isChosen = (choice) =>
        choice.value === value || (choice.label === tapped?.label && tapped.value === value);

    function handleChoice(choice) {
        setTapped(choice);
        onChange(choice.value);
    }

    if (choices.length === 0) return null;
    return (
        <View role="radiogroup" aria-label={`Quick choices: ${label}`} className="flex-row flex-wrap gap-2">
            {choices.map((choice) => (
                <Pill
                    key={choice.label}
                    label={choice.label}
                    isSelected={isChosen(choice)}
                    onPress={() => handleChoice(choice)}
                    className="grow"
                />
            ))}
        </View>
    );
}
