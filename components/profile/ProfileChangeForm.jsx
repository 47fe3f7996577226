import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useProfileForm } from "../../hooks/useProfileForm";
import { showToast } from "../../utils/toast";
import { FormBody, InnerScreen } from "../kit";
import { SaveProfileButton } from "./SaveProfileButton";

/** A page that changes part of a saved profile. `Fields` draws the inputs for `values`. */
export function ProfileChangeForm({ title, values, Fields }) {
    const form = useProfileForm(values);
    const leave = useLeaveGuard(form.isDirty);

    function handleSaved() {
        showToast({ title: "Changes saved" });
        leave();
    }

    return (
        <InnerScreen
            label="Settings"
            title={title}
            footer={<SaveProfileButton form={form} onSaved={handleSaved} />}
        >
            <FormBody form={form}>
                <Fields control={form.control} />
            </FormBody>
        </InnerScreen>
    );
}
