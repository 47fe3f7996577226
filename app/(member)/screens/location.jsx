import { NeighbourhoodFields } from "../../../components/profile/NeighbourhoodFields";
import { ProfileChangeForm } from "../../../components/profile/ProfileChangeForm";
import { useMember } from "../../../hooks/useMember";

export default function LocationAndRadius() {
    const { lat, lng, atHome, areaLabel, radiusKm } = useMember();
    const values = { location: { lat, lng, atHome, label: areaLabel }, radiusKm };
    return (
        <ProfileChangeForm
            title="Location and radius"
            draftName="profile/area"
            values={values}
            Fields={NeighbourhoodFields}
        />
    );
}
