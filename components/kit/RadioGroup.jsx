import { View } from "react-native";
import { Field } from "./Field";

/** One choice among `options` of `{value, label, icon?, tone?}`, each drawn as an `Option`. */
export function RadioGroup({ Option, layout, options, value, onChange, ...field }) {
    return (
        <Field {...field}>
            <View role="radiogroup" aria-label={field.label} className={layout}>
                {options.map(({ value: choice, ...look }) => (
                    <Option
                        key={choice}
                        isSelected={choice === value}
                        onPress={() => onChange(choice)}
                        {...look}
                    />
                ))}
            </View>
        </Field>
    );
}
