import { countCharacters } from "@goodturn/rules/fields";
import { useState } from "react";
import { useIsCramped } from "../../hooks/useIsCramped";
import { formatNumber } from "../../utils/format";
import { BareInput } from "./BareInput";
import { Field } from "./Field";
import { Text } from "./Text";

function CharacterCount({ count, max }) {
    return (
        <Text
            variant="caption"
            tone={count > max ? "red" : "muted"}
            className="py-0.5"
        >{`${formatNumber(count)}/${formatNumber(max)}`}</Text>
    );
}

/** `max` shows a count and cuts nothing off, so pasted text is never lost. Other props go to TextInput. */
export function TextField({ label, hint, error, max, value, multiline, className, ...props }) {
    const [isFocused, setIsFocused] = useState(false);
    const restingBorder = isFocused ? "border-accent" : "border-line";
    const severalLines = useIsCramped() ? "min-h-52" : "min-h-28";
    const text = value ?? "";

    return (
        <Field
            label={label}
            hint={hint}
            error={error}
            aside={max && <CharacterCount count={countCharacters(text)} max={max} />}
            className={className}
        >
            <BareInput
                aria-label={label}
                aria-invalid={Boolean(error)}
                accessibilityHint={error ?? hint}
                value={text}
                multiline={multiline}
                textAlignVertical={multiline ? "top" : "center"}
                onFocusChange={setIsFocused}
                className={`rounded-2xl border-2 bg-panel px-4 py-3 ${multiline ? severalLines : "min-h-14"} ${error ? "border-red" : restingBorder}`}
                {...props}
            />
        </Field>
    );
}
