import { Pressable, View } from "react-native";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";

function Segment({ label, icon, tone = "accent", isSelected, onPress }) {
    const textTone = isSelected ? "white" : "grey";
    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            className={`min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-2xl p-1 active:opacity-70 ${isSelected ? `bg-${tone}-fill` : ""}`}
        >
            {icon && <Icon name={icon} size={16} tone={textTone} />}
            <Text variant="smallStrong" tone={textTone} className="text-center">
                {label}
            </Text>
        </Pressable>
    );
}

/** One choice among two to four short `options` of `{value, label, icon?, tone?}`. */
export function SegmentedControl({ options, value, onChange, ...field }) {
    return (
        <Field {...field}>
            <View role="radiogroup" aria-label={field.label} className="flex-row rounded-[20px] bg-track p-1">
                {options.map(({ value: choice, ...segment }) => (
                    <Segment
                        key={choice}
                        isSelected={choice === value}
                        onPress={() => onChange(choice)}
                        {...segment}
                    />
                ))}
            </View>
        </Field>
    );
}
