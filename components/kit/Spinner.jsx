import { ActivityIndicator } from "react-native";
import { usePalette } from "../../context/PaletteContext";

export function Spinner({ tone = "accent", ...props }) {
    return <ActivityIndicator color={usePalette()[tone]} aria-label="Loading" {...props} />;
}
