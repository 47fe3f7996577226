import { View } from "react-native";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Icon } from "./Icon";

/** Decoration, which gives its room to large text. */
export function IconTile({ icon, tone = "accent", size = 40, isRound = false }) {
    if (useIsCramped()) return null;
    return (
        <View
            className={`items-center justify-center border bg-${tone}-tint border-${tone}-edge`}
            style={{ width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) }}
        >
            <Icon name={icon} size={size / 2} tone={tone} />
        </View>
    );
}
