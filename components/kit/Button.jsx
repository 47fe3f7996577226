import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";

const VARIANTS = {
    main: { box: "border-accent-fill bg-accent-fill", tone: "white" },
    secondary: { box: "border-line bg-card", tone: "ink" },
    danger: { box: "border-red-edge bg-red-tint", tone: "red" },
    quiet: { box: "border-transparent", tone: "accent" },
};

/** `disabledReason` both disables the button and says why beneath it. */
export function Button({
    label,
    icon,
    variant = "main",
    isCompact = false,
    isBusy = false,
    isDisabled = false,
    disabledReason,
    className = "",
    ...props
}) {
    const { box, tone } = VARIANTS[variant];
    const isInert = isBusy || isDisabled || Boolean(disabledReason);
    const size = isCompact ? "min-h-11 px-3 py-1.5" : "min-h-14 px-4 py-2";
    return (
        <View className={`max-w-full gap-2 ${className}`}>
            <Pressable
                role="button"
                aria-label={label}
                aria-busy={isBusy}
                accessibilityHint={disabledReason || undefined}
                disabled={isInert}
                className={`flex-row items-center justify-center gap-2 rounded-3xl border-2 active:opacity-70 ${size} ${box} ${isInert ? "opacity-50" : ""}`}
                {...props}
            >
                {isBusy ? (
                    <Spinner tone={tone} aria-hidden />
                ) : (
                    icon && <Icon name={icon} size={18} tone={tone} />
                )}
                <Text variant="action" tone={tone} className="shrink text-center">
                    {label}
                </Text>
            </Pressable>
            {disabledReason ? (
                <Text variant="small" tone="muted" className="text-center">
                    {disabledReason}
                </Text>
            ) : null}
        </View>
    );
}
