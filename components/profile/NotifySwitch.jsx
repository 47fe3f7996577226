import { useMember } from "../../hooks/useMember";
import { ProfileSwitch } from "./ProfileSwitch";

/** One of the member's `notifyPrefs`. */
export function NotifySwitch({ name, ...words }) {
    const { notifyPrefs } = useMember();
    const changesFor = (isOn) => ({ notifyPrefs: { [name]: isOn } });
    return <ProfileSwitch value={notifyPrefs[name]} changesFor={changesFor} {...words} />;
}
