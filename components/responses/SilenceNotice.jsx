import { otherPartyOf } from "../../utils/responseWording";
import { Notice } from "../kit";

/** Keeps a member from waiting on a suspended one. The reason is not theirs to know. */
export function SilenceNotice({ scene }) {
    const isSilent = scene.response.silentIds.some((id) => id !== scene.member.id);
    return (
        <Notice
            tone="amber"
            icon="pause-circle"
            message={
                isSilent && `${otherPartyOf(scene)} can't reply at the moment, so you may not want to wait.`
            }
        />
    );
}
