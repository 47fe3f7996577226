import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A message in the page, absent while `message` is. A red one, or one that offers Retry, is announced. */
export function Notice({ message, title, tone = "accent", icon, actionLabel, onAction, className = "" }) {
    const isError = tone === "red";
    const offersRetry = Boolean(onAction) && !actionLabel;
    useAnnouncement((isError || offersRetry) && message);
    if (!message) return null;
    return (
        <View className={`gap-3 rounded-[20px] border p-4 bg-${tone}-tint border-${tone}-edge ${className}`}>
            <View className="flex-row gap-3">
                <Icon name={icon ?? (isError ? "alert-circle" : "information-circle")} tone={tone} />
                <View className="flex-1 gap-0.5">
                    {title ? (
                        <Text variant="smallStrong" tone={tone}>
                            {title}
                        </Text>
                    ) : null}
                    <Text variant="small" role={isError ? "alert" : undefined}>
                        {message}
                    </Text>
                </View>
            </View>
            {onAction && (
                <Button
                    variant="secondary"
                    isCompact
                    label={actionLabel ?? "Retry"}
                    onPress={() => onAction()}
                />
            )}
        </View>
    );
}
