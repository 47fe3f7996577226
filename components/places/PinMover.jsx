import { distanceKm } from "@goodturn/rules/distance";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { formatDistance } from "../../utils/format";
import { Button, Icon, Sheet, Text } from "../kit";
import { MapFrame } from "../map/MapFrame";
import { SpotMark } from "../map/MapMarks";

const PIN_SIZE = 48;
// A map reports its centre a hair from where it was put.
const UNMOVED_KM = 0.005;

function PinMap({ place, onDone }) {
    const { height } = useWindowDimensions();
    const start = { lat: place.lat, lng: place.lng, zoom: place.precision === "town" ? 13 : 16 };
    const [{ lat, lng }, setView] = useState(start);
    const movedKm = distanceKm(start, { lat, lng });
    const isMoved = movedKm > UNMOVED_KM;

    return (
        <>
            <Text variant="small" tone="muted" role="status">
                {isMoved
                    ? `The pin is ${formatDistance(movedKm)} from where it was.`
                    : "Drag the map until the pin is on the spot."}
            </Text>
            <View style={{ height: height * 0.5 }}>
                <MapFrame
                    initialView={start}
                    resetLabel="Put the pin back"
                    markers={[{ ...start, key: "start", mark: <SpotMark /> }]}
                    onViewChange={setView}
                />
                <View
                    className="absolute inset-0 items-center justify-center"
                    style={{ paddingBottom: PIN_SIZE, pointerEvents: "none" }}
                >
                    <Icon name="location" size={PIN_SIZE} tone="accent" />
                </View>
            </View>
            <Button
                label="Use this spot"
                onPress={() => onDone(isMoved && { lat, lng, label: "Where you put the pin" })}
            />
        </>
    );
}

/** Lets a member correct `place` on the map, which slides beneath a fixed pin. */
export function PinMover({ place, onMoved }) {
    const [isOpen, setIsOpen] = useState(false);

    function handleDone(moved) {
        setIsOpen(false);
        if (moved) onMoved(moved);
    }

    return (
        <>
            <Button
                variant="secondary"
                icon="map-outline"
                label="Move the pin"
                onPress={() => setIsOpen(true)}
            />
            <Sheet title="Move the pin" isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <PinMap place={place} onDone={handleDone} />
            </Sheet>
        </>
    );
}
