import { RADIUS_CHOICES_KM } from "@goodturn/rules/members";
import { useController } from "react-hook-form";
import { formatRadius } from "../../utils/format";
import { FormField, SegmentedControl } from "../kit";
import { LocationField } from "../places/LocationField";

const RADIUS_OPTIONS = RADIUS_CHOICES_KM.map((km) => ({ value: km, label: formatRadius(km) }));

export function NeighbourhoodFields({ control }) {
    const { field, fieldState } = useController({ control, name: "location" });
    const { lat, lng, atHome } = fieldState.error ?? {};
    return (
        <>
            <LocationField
                label="Business location"
                hint="It decides who counts as nearby."
                value={field.value}
                onChange={field.onChange}
                error={(lat ?? lng ?? atHome)?.message}
            />
            <FormField
                as={SegmentedControl}
                control={control}
                name="radiusKm"
                label="Search radius"
                hint="You see posts up to this far from your business."
                options={RADIUS_OPTIONS}
            />
        </>
    );
}
