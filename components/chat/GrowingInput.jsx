import { useState } from "react";
import { View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { BareInput, Text } from "../kit";

/** A capsule that grows with its text, and scrolls beyond a few lines. */
export function GrowingInput({ label, value, ...props }) {
    const mostLines = useIsCramped() ? 2 : 5;
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View
            className={`flex-1 overflow-hidden rounded-3xl border-2 bg-panel ${isFocused ? "border-accent" : "border-line"}`}
        >
            {/* An unseen copy of the text sets the height, which not every platform's input does for itself. */}
            <Text aria-hidden numberOfLines={mostLines} tone="transparent" className="mx-4 my-2.5">
                {`${value}\u200b`}
            </Text>
            <BareInput
                aria-label={label}
                value={value}
                multiline
                textAlignVertical="top"
                onFocusChange={setIsFocused}
                className="absolute h-full w-full bg-panel px-4 py-2.5 leading-[24px]"
                {...props}
            />
        </View>
    );
}
