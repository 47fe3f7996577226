import Ionicons from "@expo/vector-icons/Ionicons";
import { usePalette } from "../../context/PaletteContext";

/** Icons are decoration: the control around one carries the label. */
export function Icon({ name, size = 20, tone = "ink" }) {
    return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
