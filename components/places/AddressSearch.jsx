import { messagesByField } from "@goodturn/rules/fields";
import { ADDRESS_NOT_FOUND, lookupSchema } from "@goodturn/rules/places";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useServices } from "../../context/ServicesContext";
import { useAction } from "../../hooks/useAction";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { formatCount } from "../../utils/format";
import { PRECISION_LOOKS } from "../../utils/placeWording";
import { Button, Field, Notice, SettingsRow, Sheet, SubmitButton, Text, TextField } from "../kit";

function Candidates({ items, credit, onChoose }) {
    useAnnouncement(items.length > 0 && `${formatCount(items.length, "place")} found`);
    if (items.length === 0) {
        return (
            <Field hint="Check the spelling and add the town. If yours is a small place, try the nearest town.">
                <Notice tone="red" message={ADDRESS_NOT_FOUND} />
            </Field>
        );
    }
    return (
        <Field label={items.length === 1 ? "Is this it?" : "Which one is it?"}>
            {items.map((place) => (
                <SettingsRow
                    key={[place.lat, place.lng, place.precision].join()}
                    icon={PRECISION_LOOKS[place.precision].icon}
                    label={place.label}
                    detail={PRECISION_LOOKS[place.precision].label}
                    onPress={() => onChoose(place)}
                />
            ))}
            <Text variant="caption" tone="muted">
                {credit}
            </Text>
        </Field>
    );
}

/** Looks up a typed address, and gives `onFound` the `{lat, lng, label, precision}` that the member confirms. */
export function AddressSearch({ onFound }) {
    const { location } = useServices();
    const [isOpen, setIsOpen] = useState(false);
    const [address, setAddress] = useState("");
    const [answer, setAnswer] = useState(null);
    const lookUp = useAction((send, lookup) => send("POST", "/geocode", lookup), { changes: [] });
    // An answer to words that have since been changed would mislead.
    const { result, error, mistake } = answer?.address === address ? answer : {};

    async function handleSearch() {
        const parsed = lookupSchema.safeParse({ address, country: location.country() });
        if (!parsed.success) return setAnswer({ address, mistake: messagesByField(parsed.error).address });
        Keyboard.dismiss();
        setAnswer({ address, ...(await lookUp.run(parsed.data)) });
    }

    function handleChoice(place) {
        setIsOpen(false);
        onFound(place);
    }

    return (
        <>
            <Button
                variant="secondary"
                icon="search"
                label="Type an address"
                onPress={() => setIsOpen(true)}
            />
            <Sheet title="Find an address" isOpen={isOpen} onClose={() => setIsOpen(false)}>
                <TextField
                    label="Address"
                    placeholder="Street, town and postcode"
                    value={address}
                    error={mistake}
                    autoFocus
                    autoCorrect={false}
                    autoCapitalize="words"
                    autoComplete="street-address"
                    returnKeyType="search"
                    onChangeText={setAddress}
                    onSubmitEditing={handleSearch}
                />
                {result ? (
                    <Candidates {...result} onChoose={handleChoice} />
                ) : (
                    <SubmitButton action={{ ...lookUp, error }} label="Find address" onPress={handleSearch} />
                )}
            </Sheet>
        </>
    );
}
