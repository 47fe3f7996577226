import { Button } from "./Button";
import { Notice } from "./Notice";

/** Sends a form, and shows the failure of its `action`. After a failure that may pass, it becomes Retry. */
export function SubmitButton({ action: { error, isBusy }, label, disabledReason, onPress }) {
    const look = error?.isTemporary ? { label: "Retry", icon: "refresh" } : { label };
    return (
        <>
            <Notice tone="red" message={disabledReason ? null : error?.message} />
            <Button {...look} isBusy={isBusy} disabledReason={disabledReason} onPress={() => onPress()} />
        </>
    );
}
