import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** `children` say what to do next: usually one Button. */
export function EmptyState({ icon, tone = "accent", message, detail, children }) {
    return (
        <View className="items-center gap-2 px-4 py-4 roomy:py-10">
            {icon ? (
                <View
                    className={`mb-3 hidden h-28 w-28 items-center justify-center rounded-full roomy:flex bg-${tone}-tint`}
                >
                    <Icon name={icon} size={60} tone={tone} />
                </View>
            ) : null}
            <Text variant="strong" className="text-center">
                {message}
            </Text>
            {detail ? (
                <Text variant="small" tone="muted" className="max-w-xs text-center">
                    {detail}
                </Text>
            ) : null}
            {children ? <View className="mt-3 w-full max-w-64 gap-2">{children}</View> : null}
        </View>
    );
}

export function FailedState({ message, onRetry }) {
    useAnnouncement(message);
    return (
        <EmptyState icon="cloud-offline-outline" tone="grey" message={message}>
            <Button variant="secondary" icon="refresh" label="Retry" onPress={() => onRetry()} />
        </EmptyState>
    );
}

/** Cards in outline, while the first answer is awaited. Compact ones stand in for rows. */
export function LoadingState({ count = 3, isCompact = false }) {
    return (
        <View accessible role="progressbar" aria-label="Loading" className="gap-3">
            {Array.from({ length: count }, (_, index) => (
                <Card key={index} tone="grey" className="gap-3">
                    <View className="flex-row items-center gap-3">
                        <View className="h-11 w-11 rounded-full bg-track" />
                        <View className="flex-1 gap-2">
                            <View className="h-3.5 w-1/2 rounded-full bg-track" />
                            <View className="h-3 w-1/3 rounded-full bg-track" />
                        </View>
                    </View>
                    {!isCompact && <View className="h-5 w-5/6 rounded-full bg-track" />}
                    {!isCompact && <View className="h-14 rounded-2xl bg-track" />}
                </Card>
            ))}
        </View>
    );
}
