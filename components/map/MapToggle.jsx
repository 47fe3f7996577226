import { useServices } from "../../context/ServicesContext";
import { IconButton } from "../kit";

/** Absent from a build that has no map. */
export function MapToggle({ isMapShown, onChange }) {
    if (!useServices().MapSurface) return null;
    return (
        <IconButton
            icon={isMapShown ? "list" : "map-outline"}
            label={isMapShown ? "Show list" : "Show map"}
            onPress={() => onChange(!isMapShown)}
        />
    );
}
