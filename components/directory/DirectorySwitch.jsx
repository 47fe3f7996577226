import { useMember } from "../../hooks/useMember";
import { ProfileSwitch } from "../profile/ProfileSwitch";

export function DirectorySwitch() {
    const { inDirectory, atHome } = useMember();
    return (
        <ProfileSwitch
            icon="book"
            tone="amber"
            label="List my business"
            detail={
                atHome
                    ? "In Businesses nearby. Your home's exact place stays private"
                    : "In Businesses nearby, and in search"
            }
            value={inDirectory}
            changesFor={(isOn) => ({ inDirectory: isOn })}
        />
    );
}
