import { useGoBack } from "../../hooks/useGoBack";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useProfileForm } from "../../hooks/useProfileForm";
import { showToast } from "../../utils/toast";
import { FormBody, InnerScreen, Notice } from "../kit";
import { SaveProfileButton } from "./SaveProfileButton";

/** A page that changes part of a saved profile. `Fields` draws the inputs for `values`. */
export function ProfileChangeForm({ title, draftName, values, Fields }) {
    const goBack = useGoBack();
    const form = useProfileForm({
        name: draftName,
        startValues: values,
        isEdit: true,
        onDone() {
            showToast({ title: "Changes saved" });
            goBack();
        },
    });
    useLeaveGuard(draftName);

    return (
        <InnerScreen label="Settings" title={title} footer={<SaveProfileButton form={form} />}>
            <FormBody form={form}>
                <Notice
                    icon="document-text"
                    message={form.isRestored && "These changes haven't been saved yet."}
                />
                <Fields control={form.control} />
            </FormBody>
        </InnerScreen>
    );
}
