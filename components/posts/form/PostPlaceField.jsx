import { View } from "react-native";
import { useMember } from "../../../hooks/useMember";
import { Button, Field, SettingsRow } from "../../kit";
import { LocationField } from "../../places/LocationField";

/** Where a post is: at the member's business while `value` is null, or at a place of its own. */
export function PostPlaceField({ value, onChange, error }) {
    const { areaLabel, atHome } = useMember();

    if (value) {
        return (
            <View className="gap-2">
                <LocationField value={value} onChange={onChange} error={error} />
                <Button
                    variant="quiet"
                    isCompact
                    label="Use my business location"
                    onPress={() => onChange(null)}
                />
            </View>
        );
    }

    return (
        <Field label="Location" hint={atHome && "This is your home, so neighbours see an approximate spot."}>
            <SettingsRow icon={atHome ? "home" : "storefront"} label="Your business" detail={areaLabel}>
                <Button
                    variant="quiet"
                    isCompact
                    label="Change"
                    aria-label="Change location"
                    onPress={() => onChange({ atHome: null })}
                />
            </SettingsRow>
        </Field>
    );
}
