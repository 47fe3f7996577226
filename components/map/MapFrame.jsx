import { useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { usePalette } from "../../context/PaletteContext";
import { useServices } from "../../context/ServicesContext";
import { withinZoomRange } from "../../utils/mapView";
import { IconButton } from "../kit";

/** The map that the entry point handed in, with buttons for those who cannot pinch. It fills its parent. */
export function MapFrame({ ref, initialView, resetLabel, onViewChange, ...props }) {
    const { MapSurface } = useServices();
    const palette = usePalette();
    const surface = useRef(null);
    const [view, setView] = useState(initialView);

    const moveTo = (target) => surface.current.moveTo(target);
    const zoomBy = (steps) => moveTo({ ...view, zoom: withinZoomRange(view.zoom + steps) });
    useImperativeHandle(ref, () => ({ moveTo }));

    function handleViewChange(settled) {
        setView(settled);
        onViewChange(settled);
    }

    return (
        <View className="flex-1 overflow-hidden rounded-[32px] border border-line bg-panel">
            <MapSurface
                ref={surface}
                view={view}
                palette={palette}
                onViewChange={handleViewChange}
                {...props}
            />
            <View className="absolute right-3 top-3 gap-1.5">
                <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(1)} />
                <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(-1)} />
                <IconButton icon="scan" label={resetLabel} onPress={() => moveTo(initialView)} />
            </View>
        </View>
    );
}
