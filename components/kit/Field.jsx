import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Text } from "./Text";

/** The frame of every input: its label above; its error or hint, and `aside`, below. */
export function Field({ label, hint, error, aside, className = "", children }) {
    useAnnouncement(error && [label, error].filter(Boolean).join(": "));
    return (
        <View className={`gap-2 ${className}`}>
            {label ? <Text variant="label">{label}</Text> : null}
            {children}
            {error || hint || aside ? (
                <View className="flex-row items-start justify-end gap-3">
                    {error ? (
                        <Text key="error" variant="small" tone="red" role="alert" className="flex-1">
                            {error}
                        </Text>
                    ) : (
                        <Text variant="small" tone="muted" className="flex-1">
                            {hint}
                        </Text>
                    )}
                    {aside}
                </View>
            ) : null}
        </View>
    );
}
