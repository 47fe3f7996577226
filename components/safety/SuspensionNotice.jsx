import { explainSuspension } from "@goodturn/rules/moderation";
import { useServices } from "../../context/ServicesContext";
import { useMember } from "../../hooks/useMember";
import { showToast } from "../../utils/toast";
import { Notice } from "../kit";

/** Why the member is suspended and whom to ask. For anyone else it is nothing. */
export function SuspensionNotice() {
    const { openUrl } = useServices();
    const { suspension } = useMember();
    if (!suspension) return null;

    const { reason, contactEmail } = suspension;
    const handleWrite = () =>
        openUrl(`mailto:${contactEmail}`).catch(() =>
            showToast({
                title: "No mail app opened",
                message: `Write to ${contactEmail}`,
                tone: "amber",
                icon: "mail",
            }),
        );

    return (
        <Notice
            tone="amber"
            icon="pause-circle"
            title="Your account is suspended"
            message={[reason, ...explainSuspension(contactEmail)].join("\n\n")}
            actionLabel="Write to us"
            onAction={handleWrite}
        />
    );
}
