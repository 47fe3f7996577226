import { View } from "react-native";
import { Icon } from "./Icon";

export function IconTile({ icon, tone = "accent", size = 40, isRound = false }) {
    return (
        <View
            className={`items-center justify-center border bg-${tone}-tint border-${tone}-edge`}
            style={{ width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) }}
        >
            <Icon name={icon} size={size / 2} tone={tone} />
        </View>
    );
}
