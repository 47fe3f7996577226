import { Pressable } from "react-native";
import { Icon } from "./Icon";
import { RadioGroup } from "./RadioGroup";
import { Text } from "./Text";

function Segment({ label, icon, tone = "accent", isSelected, onPress }) {
    const textTone = isSelected ? "white" : "grey";
    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            className={`min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-2xl p-1 active:opacity-70 ${isSelected ? `bg-${tone}-fill` : ""}`}
        >
            {icon && <Icon name={icon} size={16} tone={textTone} />}
            <Text variant="smallStrong" tone={textTone} className="text-center">
                {label}
            </Text>
        </Pressable>
    );
}

/** A RadioGroup of two to four short options, side by side. */
export function SegmentedControl(props) {
    return <RadioGroup Option={Segment} layout="flex-row rounded-[20px] bg-track p-1" {...props} />;
}
