import { TextInput } from "react-native";
import { usePalette } from "../../context/PaletteContext";

/** All typed text, with no frame. `onFocusChange` gets true or false, so that whoever draws one can light it. */
export function BareInput({ onFocusChange, onFocus, onBlur, className, ...props }) {
    const palette = usePalette();

    function handleFocus(event) {
        onFocusChange(true);
        onFocus?.(event);
    }

    function handleBlur(event) {
        onFocusChange(false);
        onBlur?.(event);
    }

    return (
        <TextInput
            placeholderTextColor={palette.muted}
            cursorColor={palette.accent}
            maxFontSizeMultiplier={2}
            onFocus={handleFocus}
            onBlur={handleBlur}
            className={`font-plain text-[16px] text-ink outline-none ${className}`}
            {...props}
        />
    );
}
