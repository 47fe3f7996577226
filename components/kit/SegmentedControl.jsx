import { Pressable } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Icon } from "./Icon";
import { RadioGroup } from "./RadioGroup";
import { Text } from "./Text";

function Segment({ label, icon, tone = "accent", isSelected, onPress }) {
    const textTone = isSelected ? "white" : "grey";
    const width = useIsCramped() ? "max-w-full grow px-3" : "flex-1 px-1";
    return (
        <Pressable
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={onPress}
            className={`min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-2xl py-1 active:opacity-70 ${width} ${isSelected ? `bg-${tone}-fill` : ""}`}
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
    return <RadioGroup Option={Segment} layout="flex-row flex-wrap rounded-[20px] bg-track p-1" {...props} />;
}
