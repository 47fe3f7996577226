import { addHours } from "date-fns/addHours";
import { startOfHour } from "date-fns/startOfHour";
import { startOfMinute } from "date-fns/startOfMinute";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { formatDay, formatDayAndClock } from "../../utils/format";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";

const MODES = {
    date: { prompt: "Choose a date", format: formatDay },
    datetime: { prompt: "Choose a date and time", format: formatDayAndClock },
};

/** A `Date` or null, chosen to the day or the minute with the platform's own picker. */
export function DateTimeField({ mode = "datetime", value, onChange, minimumDate, maximumDate, ...field }) {
    const { DateTimeInput } = useServices();
    const [suggestion] = useState(() => startOfHour(addHours(new Date(), 2)));
    const shown = value ? MODES[mode].format(value) : MODES[mode].prompt;

    const renderButton = (onPress) => (
        <Pressable
            role="button"
            aria-label={field.label}
            aria-valuetext={shown}
            onPress={onPress}
            className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:opacity-70"
        >
            <Text tone={value ? "ink" : "muted"} className="flex-1">
                {shown}
            </Text>
            <Icon name="calendar-outline" tone="muted" />
        </Pressable>
    );

    return (
        <Field {...field}>
            <View
                className={`overflow-hidden rounded-2xl border-2 bg-panel ${field.error ? "border-red" : "border-line"}`}
            >
                <DateTimeInput
                    label={field.label}
                    mode={mode}
                    value={value}
                    suggestion={suggestion}
                    minimumDate={minimumDate}
                    maximumDate={maximumDate}
                    onChange={(instant) => onChange(instant && startOfMinute(instant))}
                    renderButton={renderButton}
                />
            </View>
        </Field>
    );
}
