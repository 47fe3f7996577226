import { Button, Notice } from "../../kit";

/** The button that sends a `useDraftForm`. After a failure that may pass, it becomes Retry. */
export function SubmitDraft({ form, label, disabledReason, onInvalid }) {
    const canRetry = form.error?.isTemporary;
    return (
        <>
            <Notice tone="red" message={disabledReason ? null : form.error?.message} />
            <Button
                label={canRetry ? "Retry" : label}
                icon={canRetry ? "refresh" : undefined}
                isBusy={form.isBusy}
                disabledReason={disabledReason}
                onPress={() => form.submit(onInvalid)}
            />
        </>
    );
}
