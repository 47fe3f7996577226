import { Pressable } from "react-native";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";

const VARIANTS = {
    tile: { box: "rounded-2xl border-2 border-line bg-panel", tone: "ink" },
    filled: { box: "rounded-full bg-accent-fill", tone: "white" },
    plain: { box: "rounded-full", tone: "muted" },
};

export function IconButton({
    icon,
    label,
    variant = "tile",
    tone,
    size = 44,
    badge = 0,
    isDisabled = false,
    className = "",
    ...props
}) {
    const look = VARIANTS[variant];
    return (
        <Pressable
            role="button"
            aria-label={badge ? `${label}, ${badge} new` : label}
            disabled={isDisabled}
            className={`items-center justify-center active:opacity-70 ${look.box} ${isDisabled ? "opacity-50" : ""} ${className}`}
            style={{ width: size, height: size }}
            {...props}
        >
            <Icon name={icon} size={size / 2} tone={tone ?? look.tone} />
            <CountBadge count={badge} className="absolute -right-2 -top-1.5" />
        </Pressable>
    );
}
