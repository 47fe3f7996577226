import { RADIUS_CHOICES_KM } from "@goodturn/rules/members";
import { useController } from "react-hook-form";
import { useMember } from "../../hooks/useMember";
import { formatRadius } from "../../utils/format";
import { FormField, Notice, SegmentedControl } from "../kit";
import { LocationField } from "../places/LocationField";

const RADIUS_OPTIONS = RADIUS_CHOICES_KM.map((km) => ({ value: km, label: formatRadius(km) }));

const UNLISTED =
    "A home is left out of Businesses nearby, though your posts still show. To be found there, turn on “List my business” in your Profile tab.";

export function NeighbourhoodFields({ control }) {
    const { field, fieldState } = useController({ control, name: "location" });
    const { lat, lng, atHome } = fieldState.error ?? {};
    const member = useMember();
    const isListedHome = member?.atHome && member.inDirectory;
    return (
        <>
            <FormField
                as={LocationField}
                control={control}
                name="location"
                label="Business location"
                hint="It decides who counts as nearby."
                error={(lat ?? lng ?? atHome)?.message}
            />
            <Notice tone="grey" icon="book" message={field.value.atHome && !isListedHome && UNLISTED} />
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
