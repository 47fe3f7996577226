import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { RadioGroup } from "./RadioGroup";
import { Text } from "./Text";

export function Pill({ label, icon, tone = "accent", isSelected, className = "", ...props }) {
    const box = isSelected ? `bg-${tone}-fill border-${tone}-fill` : "border-line bg-panel";
    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-2 px-3.5 py-1 active:opacity-70 ${box} ${className}`}
            {...props}
        >
            {icon && <Icon name={icon} size={16} tone={isSelected ? "white" : tone} />}
            <Text variant="smallStrong" tone={isSelected ? "white" : "ink"} className="shrink">
                {label}
            </Text>
        </Pressable>
    );
}

/** A RadioGroup of pills that wrap. */
export function ChoicePills(props) {
    return <RadioGroup Option={Pill} layout="flex-row flex-wrap gap-2" {...props} />;
}
