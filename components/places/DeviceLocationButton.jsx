import { useState } from "react";
import { useServices } from "../../context/ServicesContext";
import { Button, Notice } from "../kit";

const FAILURES = {
    refused: "Goodturn wasn't allowed to use your location. Type an address instead.",
    refusedForGood:
        "Location is turned off for Goodturn. Type an address, or allow it in your phone's settings.",
    unavailable: "Your phone couldn't tell where it is. Check that location is on, or type an address.",
};

/** Asks the phone where it is, and gives `onFound` a `{lat, lng, label, isApproximate}`. */
export function DeviceLocationButton({ failure, onFailure, onFound }) {
    const { location } = useServices();
    const [isBusy, setIsBusy] = useState(false);

    async function handlePress() {
        onFailure(null);
        setIsBusy(true);
        const found = await location.locate();
        setIsBusy(false);
        if (found.failure) onFailure(found.failure);
        else onFound({ ...found, label: "Where you are now" });
    }

    return (
        <>
            <Button
                variant="secondary"
                icon="locate"
                label="Use my location"
                isBusy={isBusy}
                onPress={handlePress}
            />
            <Notice
                tone="red"
                message={FAILURES[failure]}
                actionLabel="Open settings"
                onAction={failure === "refusedForGood" ? location.openSettings : undefined}
            />
        </>
    );
}
