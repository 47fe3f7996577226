import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { ZOOM } from "../utils/mapView";

const MOVE_MILLISECONDS = 300;
const DRAWING_MILLISECONDS = 600;
const MIDDLE = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const cameraOf = (view) => ({ center: coordinateOf(view), zoom: view.zoom, heading: 0, pitch: 0 });

/** Google Maps shows a picture of the mark. Retaking it every frame is slow, so that stops once it is drawn. */
function StillMarker({ marker }) {
    const [isDrawing, setIsDrawing] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setIsDrawing(false), DRAWING_MILLISECONDS);
        return () => clearTimeout(timer);
    }, []);

    return (
        <Marker
            coordinate={coordinateOf(marker)}
            anchor={MIDDLE}
            zIndex={marker.label ? 1 : 0}
            accessibilityLabel={marker.label}
            tracksViewChanges={isDrawing}
            onPress={marker.onPress}
        >
            <View collapsable={false}>{marker.mark}</View>
        </Marker>
    );
}

/** The phone's MapSurface, whose props are in interfaces.js. */
export function GoogleMapSurface({ ref, view, palette, circle, markers, onViewChange, onPress }) {
    const map = useRef(null);
    const scheme = useColorScheme() === "dark" ? "dark" : "light";
    const isStill = useReducedMotion();

    useImperativeHandle(ref, () => ({
        moveTo: (target) =>
            isStill
                ? map.current.setCamera(cameraOf(target))
                : map.current.animateCamera(cameraOf(target), { duration: MOVE_MILLISECONDS }),
    }));

    async function handleRest() {
        // The map may have left the screen before it answers.
        const camera = await map.current?.getCamera().catch(() => null);
        if (!camera) return;
        onViewChange({ lat: camera.center.latitude, lng: camera.center.longitude, zoom: camera.zoom });
    }

    return (
        <MapView
            // Android reads the colour scheme only when it makes the map.
            key={scheme}
            ref={map}
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            userInterfaceStyle={scheme}
            initialCamera={cameraOf(view)}
            minZoomLevel={ZOOM.min}
            maxZoomLevel={ZOOM.max}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            onRegionChangeComplete={handleRest}
            onPress={({ nativeEvent }) => nativeEvent.action !== "marker-press" && onPress?.()}
        >
            {circle && (
                <Circle
                    center={coordinateOf(circle)}
                    radius={circle.radiusKm * 1000}
                    strokeWidth={2}
                    strokeColor={palette.accent}
                    fillColor={`${palette.accent}12`}
                />
            )}
            {markers.map((marker) => (
                <StillMarker key={marker.key} marker={marker} />
            ))}
        </MapView>
    );
}
