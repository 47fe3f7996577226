import { placeSchema, profileSchema } from "@goodturn/rules/members";
import { pick } from "@goodturn/rules/pick";
import { zodResolver } from "@hookform/resolvers/zod";
import { useAccount } from "../context/StoresContext";
import { useDraftForm } from "./useDraftForm";
import { useSession } from "./useSession";

// The form holds the point and the home answer as one value, since a new point clears the answer.
const formSchema = profileSchema.extend({ location: placeSchema });

const toChanges = ({ location, ...details }) => ({
    ...details,
    ...location,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

/** A `useDraftForm` that checks and saves those fields of the member's profile which `startValues` names. */
export function useProfileForm({ name, startValues, isEdit, onDone = () => {} }) {
    const { saveProfile } = useSession();
    const { uploads } = useAccount().photos;
    const fields = Object.fromEntries(Object.keys(startValues).map((field) => [field, true]));

    function write(_send, values, { edited }) {
        const changes = toChanges(isEdit ? pick(values, edited) : values);
        if (!changes.photoUrl) return saveProfile(changes);
        return uploads.withUrls([changes.photoUrl], ([photoUrl]) => saveProfile({ ...changes, photoUrl }));
    }

    const resolver = zodResolver(formSchema.pick(fields));
    return useDraftForm({ name, startValues, isEdit, resolver, write, onDone });
}
