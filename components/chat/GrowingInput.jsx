import { useState } from "react";
import { TextInput, View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { Text } from "../kit";

const MOST_LINES = 5;

/** A capsule that grows with its text, and scrolls beyond five lines. */
export function GrowingInput({ label, value, ...props }) {
    const palette = usePalette();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View
            className={`flex-1 overflow-hidden rounded-3xl border-2 bg-panel ${isFocused ? "border-accent" : "border-line"}`}
        >
            {/* An unseen copy of the text sets the height, which not every platform's input does for itself. */}
            <Text aria-hidden numberOfLines={MOST_LINES} tone="transparent" className="mx-4 my-2.5">
                {`${value}\u200b`}
            </Text>
            <TextInput
                aria-label={label}
                value={value}
                multiline
                textAlignVertical="top"
                placeholderTextColor={palette.muted}
                cursorColor={palette.accent}
                maxFontSizeMultiplier={2}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                className="absolute h-full w-full bg-panel px-4 py-2.5 font-plain text-[16px] leading-[24px] text-ink outline-none"
                {...props}
            />
        </View>
    );
}
