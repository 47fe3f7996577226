import { Pressable, View } from "react-native";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";

export function Pill({ label, icon, tone = "accent", isSelected, className = "", ...props }) {
    const box = isSelected ? `bg-${tone}-fill border-${tone}-fill` : "border-line bg-panel";
    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-2 px-3.5 py-1 active:opacity-70 ${box} ${className}`}
            {...props}
        >
            {icon && <Icon name={icon} size={16} tone={isSelected ? "white" : tone} />}
            <Text variant="smallStrong" tone={isSelected ? "white" : "ink"} className="shrink">
                {label}
            </Text>
        </Pressable>
    );
}

/** One choice among `options` of `{value, label, icon?, tone?}`, as pills that wrap. */
export function ChoicePills({ options, value, onChange, ...field }) {
    return (
        <Field {...field}>
            <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
                {options.map(({ value: choice, ...pill }) => (
                    <Pill
                        key={choice}
                        isSelected={choice === value}
                        onPress={() => onChange(choice)}
                        {...pill}
                    />
                ))}
            </View>
        </Field>
    );
}
