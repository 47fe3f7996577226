import { useShareLink } from "../../hooks/useShareLink";
import { Button, SettingsRow } from "../kit";

const INVITATION = {
    title: "Join me on Goodturn",
    message:
        "I'm on Goodturn, where businesses round here swap services, share surplus and help each other out. Join us:",
    href: "/",
};

function useInvitation() {
    const shareLink = useShareLink();
    return { icon: "person-add", label: "Invite a neighbour", onPress: () => shareLink(INVITATION) };
}

export function InviteNeighbourRow() {
    return <SettingsRow tone="amber" detail="More neighbours, more to swap" {...useInvitation()} />;
}

export function InviteNeighbourButton() {
    return <Button variant="secondary" {...useInvitation()} />;
}
