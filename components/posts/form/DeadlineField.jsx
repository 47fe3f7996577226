import { startOfDay } from "date-fns/startOfDay";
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
import { DateTimeField, QuickChoices } from "../../kit";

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
            <QuickChoices label={label} choices={choicesAt(now)} value={value} onChange={onChange} />
        </View>
    );
}
