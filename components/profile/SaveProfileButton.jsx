import { useFormState } from "react-hook-form";
import { SubmitButton, Text } from "../kit";

const FIELD_WORDS = {
    displayName: "name",
    businessName: "business name",
    category: "category",
    servicesOffered: "services",
    location: "location",
};

/** Saves a `useProfileForm`, and names the fields in error, which may have scrolled out of sight. */
export function SaveProfileButton({ form }) {
    // react-hook-form changes `errors` in place, which the compiler's memo would miss.
    "use no memo";
    const { errors } = useFormState({ control: form.control });
    const unfinished = Object.keys(errors).map((name) => FIELD_WORDS[name] ?? "answers");
    return (
        <>
            {unfinished.length > 0 && (
                <Text variant="small" tone="red" className="text-center">
                    {`Check your ${unfinished.join(", ")}.`}
                </Text>
            )}
            <SubmitButton action={form} label="Save" onPress={form.submit} />
        </>
    );
}
