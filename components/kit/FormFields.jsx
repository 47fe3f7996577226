import { useController } from "react-hook-form";
import { TextField } from "./TextField";

/** A TextField bound to a react-hook-form `control`. A refused submit focuses the first one in error. */
export function FormTextField({ control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange, onBlur } = field;
    return (
        <TextField
            ref={ref}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={fieldState.error?.message}
            {...props}
        />
    );
}

/** Binds any input that takes `value`, `onChange` and `error`: `<FormField as={ChoicePills} … />`. */
export function FormField({ as: Input, control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <Input value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
    );
}
