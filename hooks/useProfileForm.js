import { profileSchema } from "@goodturn/rules/members";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useFormState } from "react-hook-form";
import { useAccount } from "../context/StoresContext";
import { useAction } from "./useAction";
import { useSession } from "./useSession";

// The form holds the point and the home answer as one value, since a new point clears the answer.
const PLACE = { lat: true, lng: true, atHome: true };
const formSchema = profileSchema.omit(PLACE).extend({ location: profileSchema.pick(PLACE) });

const toChanges = ({ location, ...details }) => ({
    ...details,
    ...location,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

/** A form that checks and saves those fields of the member's profile which `defaultValues` names. */
export function useProfileForm(defaultValues) {
    const { saveProfile } = useSession();
    const { photos } = useAccount();
    const names = Object.fromEntries(Object.keys(defaultValues).map((name) => [name, true]));
    const { control, handleSubmit, subscribe } = useForm({
        defaultValues,
        resolver: zodResolver(formSchema.pick(names)),
    });
    const { isDirty } = useFormState({ control });
    const { run, isBusy, error } = useAction(async (_send, values) => {
        const changes = toChanges(values);
        if (!values.photoUrl) return saveProfile(changes);
        await photos.uploads.withUrls([values.photoUrl], ([photoUrl]) =>
            saveProfile({ ...changes, photoUrl }),
        );
        photos.release(values.photoUrl);
    });

    const submit = (onSaved) =>
        handleSubmit(async (values) => {
            const { ok } = await run(values);
            if (ok) onSaved?.();
        })();

    return { control, subscribe, submit, isDirty, isBusy, error };
}
