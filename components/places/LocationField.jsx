import { useState } from "react";
import { View } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { describePlace, describeRoughness } from "../../utils/placeWording";
import { Field, Notice, SettingsRow } from "../kit";
import { AddressSearch } from "./AddressSearch";
import { DeviceLocationButton } from "./DeviceLocationButton";
import { HomeQuestion } from "./HomeQuestion";
import { PinMover } from "./PinMover";

/**
 * Chooses a place. `value` is `{lat, lng, atHome, label?}`, and has no `lat` until one is chosen.
 * A new point clears `atHome`, so that a home is never shown exactly on the strength of an old answer.
 */
export function LocationField({ label = "Location", hint, value, onChange, error }) {
    const hasMap = Boolean(useServices().MapSurface);
    const hasPoint = Number.isFinite(value?.lat);
    const [failure, setFailure] = useState(null);

    function handlePlace(place) {
        setFailure(null);
        onChange({ ...place, atHome: null });
    }

    return (
        <View className="gap-5">
            <Field label={label} hint={hasPoint ? undefined : hint} error={hasPoint ? undefined : error}>
                {hasPoint && <SettingsRow icon="location" tone="green" {...describePlace(value)} />}
                <Notice tone="amber" message={hasPoint && describeRoughness(value, { hasMap })} />
                {hasPoint && hasMap && <PinMover place={value} onMoved={handlePlace} />}
                <DeviceLocationButton failure={failure} onFailure={setFailure} onFound={handlePlace} />
                <AddressSearch onFound={handlePlace} />
            </Field>
            {hasPoint && (
                <HomeQuestion
                    value={value.atHome}
                    onChange={(atHome) => onChange({ ...value, atHome })}
                    error={error}
                />
            )}
        </View>
    );
}
