import { useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { useReveal } from "../../context/RevealContext";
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

/**
 * Binds any input that takes `value`, `onChange` and `error`: `<FormField as={ChoicePills} … />`.
 * It has no caret to take the focus, so a refused submit scrolls to it instead.
 */
export function FormField({ as: Input, control, name, ...props }) {
    const { field, fieldState } = useController({ control, name });
    const { ref, value, onChange } = field;
    const reveal = useReveal();
    const frame = useRef(null);
    useImperativeHandle(ref, () => ({
        focus() {
            Keyboard.dismiss();
            if (frame.current) reveal(frame.current);
        },
    }));

    return (
        <View ref={frame} collapsable={false} className="gap-2">
            <Input value={value} onChange={onChange} error={fieldState.error?.message} {...props} />
        </View>
    );
}
