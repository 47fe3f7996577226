import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useSession } from "../../hooks/useSession";
import { Notice, SwitchRow } from "../kit";

/** Saves `changesFor(isOn)` to the profile. It moves at once, and moves back if the save fails. */
export function ProfileSwitch({ value, changesFor, ...words }) {
    const { saveProfile } = useSession();
    const [isWanted, setIsWanted] = useState(null);
    const save = useAction((_send, isOn) => saveProfile(changesFor(isOn)), { changes: [] });

    function handleChange(isOn) {
        if (save.isBusy) return;
        setIsWanted(isOn);
        save.run(isOn);
    }

    return (
        <>
            <SwitchRow value={save.isBusy ? isWanted : value} onChange={handleChange} {...words} />
            <Notice tone="red" message={save.error?.message} onAction={() => handleChange(isWanted)} />
        </>
    );
}
