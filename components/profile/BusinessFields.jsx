import { CATEGORY_LABELS, PROFILE_LENGTHS } from "@goodturn/rules/members";
import { ChoicePills, FormField, FormTextField } from "../kit";
import { ProfilePhotoField } from "../photos/ProfilePhotoField";

const CATEGORY_OPTIONS = Object.entries(CATEGORY_LABELS).map(([value, label]) => ({ value, label }));

export function BusinessFields({ control }) {
    const bind = (name) => ({ control, name, max: PROFILE_LENGTHS[name].max });
    return (
        <>
            <FormField as={ProfilePhotoField} control={control} name="photoUrl" />
            <FormTextField
                {...bind("displayName")}
                label="Your name"
                hint="What neighbours call you."
                autoComplete="name"
                autoCapitalize="words"
            />
            <FormTextField
                {...bind("businessName")}
                label="Business name"
                hint="Your own name is fine too."
                autoCapitalize="words"
            />
            <FormField
                as={ChoicePills}
                control={control}
                name="category"
                label="Category"
                options={CATEGORY_OPTIONS}
            />
            <FormTextField
                {...bind("servicesOffered")}
                label="Services you offer"
                hint="Optional."
                placeholder="What could you do for a neighbour?"
                multiline
            />
        </>
    );
}
