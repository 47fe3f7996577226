import { BusinessFields } from "../../../components/profile/BusinessFields";
import { ProfileChangeForm } from "../../../components/profile/ProfileChangeForm";
import { useMember } from "../../../hooks/useMember";

export default function EditProfile() {
    const { displayName, businessName, category, servicesOffered, photoUrl } = useMember();
    const values = { displayName, businessName, category, servicesOffered, photoUrl };
    return (
        <ProfileChangeForm
            title="Edit profile"
            draftName="profile/business"
            values={values}
            Fields={BusinessFields}
        />
    );
}
