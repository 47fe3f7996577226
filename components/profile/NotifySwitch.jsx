import { useState } from "react";
import { useAction } from "../../hooks/useAction";
import { useMember } from "../../hooks/useMember";
import { useSession } from "../../hooks/useSession";
import { Notice, SwitchRow } from "../kit";

/** One of the member's `notifyPrefs`. It moves at once, and moves back if the save fails. */
export function NotifySwitch({ name, ...words }) {
    const { notifyPrefs } = useMember();
    const { saveProfile } = useSession();
    const [isWanted, setIsWanted] = useState(null);
    const save = useAction((_send, isOn) => saveProfile({ notifyPrefs: { [name]: isOn } }), { changes: [] });

    function handleChange(isOn) {
        if (save.isBusy) return;
        setIsWanted(isOn);
        save.run(isOn);
    }

    return (
        <>
            <SwitchRow
                value={save.isBusy ? isWanted : notifyPrefs[name]}
                onChange={handleChange}
                {...words}
            />
            <Notice tone="red" message={save.error?.message} onAction={() => handleChange(isWanted)} />
        </>
    );
}
