import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import { View } from "react-native";
import { useNow } from "../../../hooks/useNow";
import {
    bestBeforeAt,
    bestBeforeChoices,
    lastSafeDayChoices,
    lastSafeDayOn,
    latestDeadline,
    neededByChoices,
    neededByOn,
} from "../../../utils/deadlines";
import { DateTimeField, Pill } from "../../kit";

const DEADLINES = {
    bestBefore: {
        label: "Best before",
        mode: "datetime",
        toInstant: bestBeforeAt,
        choicesAt: bestBeforeChoices,
    },
    useBy: {
        label: "Use by (optional)",
        mode: "date",
        toInstant: lastSafeDayOn,
        choicesAt: lastSafeDayChoices,
    },
    neededBy: { label: "Needed by", mode: "date", toInstant: neededByOn, choicesAt: neededByChoices },
};

/** `bestBefore`, `useBy` or `neededBy` as an ISO instant, from the picker or in one tap. */
export function DeadlineField({ deadline, value, onChange, error }) {
    const { label, mode, toInstant, choicesAt } = DEADLINES[deadline];
    const now = useNow();
    // "In 2 hours" moves with the clock, and has to stay lit when it does.
    const [tapped, setTapped] = useState(null);
    const isChosen = (choice) =>
        choice.value === value || (choice.label === tapped?.label && tapped.value === value);

    function handleChoice(choice) {
        setTapped(choice);
        onChange(choice.value);
    }

    return (
        <View className="gap-2">
            <DateTimeField
                label={label}
                mode={mode}
                value={value && new Date(value)}
                onChange={(picked) => onChange(picked && toInstant(picked, now))}
                minimumDate={mode === "date" ? startOfDay(now) : now}
                maximumDate={latestDeadline(deadline, now)}
                error={error}
            />
            <View
                role="radiogroup"
                aria-label={`Quick choices: ${label}`}
                className="flex-row flex-wrap gap-2"
            >
                {choicesAt(now).map((choice) => (
                    <Pill
                        key={choice.label}
                        label={choice.label}
                        isSelected={isChosen(choice)}
                        onPress={() => handleChoice(choice)}
                        className="grow"
                    />
                ))}
            </View>
        </View>
    );
}
