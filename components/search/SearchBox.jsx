import { MAX_SEARCH_LENGTH } from "@goodturn/rules/fields";
import { useRef, useState } from "react";
import { View } from "react-native";
import { BareInput, Icon, IconButton } from "../kit";

/** Other props go to TextInput. */
export function SearchBox({ label, value, onChange, className = "", ...props }) {
    const input = useRef(null);
    const [isFocused, setIsFocused] = useState(false);

    function clear() {
        onChange("");
        input.current.focus();
    }

    return (
        <View
            className={`flex-row items-center rounded-2xl border-2 bg-panel pl-3 ${isFocused ? "border-accent" : "border-line"} ${className}`}
        >
            <Icon name="search" tone={isFocused ? "accent" : "muted"} />
            <BareInput
                ref={input}
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChange}
                onFocusChange={setIsFocused}
                maxLength={MAX_SEARCH_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                className="min-h-11 min-w-0 flex-1 px-2 py-2"
                {...props}
            />
            {value ? (
                <IconButton icon="close-circle" label="Clear search" variant="plain" onPress={clear} />
            ) : null}
        </View>
    );
}
