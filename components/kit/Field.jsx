import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsCramped } from "../../hooks/useIsCramped";
import { keepLeftToRight } from "../../utils/textDirection";
import { Text } from "./Text";

/** The frame of every input: its label above; its error or hint, and `aside`, below. */
export function Field({ label, hint, error, aside, className = "", children }) {
    useAnnouncement(error && [label, error].filter(Boolean).join(": "));
    const width = useIsCramped() ? "w-full" : "flex-1";
    return (
        <View className={`gap-2 ${className}`}>
            {label ? <Text variant="label">{label}</Text> : null}
            {children}
            {error || hint || aside ? (
                <View className="flex-row flex-wrap items-start justify-end gap-x-3">
                    {error ? (
                        <Text key="error" variant="small" tone="red" role="alert" className={width}>
                            {error}
                        </Text>
                    ) : (
                        <Text variant="small" tone="muted" className={width}>
                            {keepLeftToRight(hint)}
                        </Text>
                    )}
                    {aside}
                </View>
            ) : null}
        </View>
    );
}
