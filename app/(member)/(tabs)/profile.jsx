import { TOWNS_CREDIT } from "@goodturn/rules/places";
import { useRouter } from "expo-router";
import { Heading, ScrollBody, Section, SettingsRow, Text } from "../../../components/kit";
import { OwnBusinessCard } from "../../../components/profile/OwnBusinessCard";
import { InviteNeighbourRow } from "../../../components/sharing/InviteNeighbour";
import { SafetySettings } from "../../../components/safety/SafetySettings";
import { SuspensionNotice } from "../../../components/safety/SuspensionNotice";
import { useMember } from "../../../hooks/useMember";
import { useSignOut } from "../../../hooks/useSignOut";
import { formatMonth } from "../../../utils/format";

export default function Profile() {
    const router = useRouter();
    const member = useMember();
    const signOut = useSignOut();
    const open = (screen) => () => router.push(`/screens/${screen}`);

    return (
        <ScrollBody className="gap-6">
            <Heading label={`Member since ${formatMonth(member.createdAt)}`} title="My profile" />
            <SuspensionNotice />
            <OwnBusinessCard member={member} />
            <InviteNeighbourRow />
            <Section title="Settings">
                <SettingsRow
                    icon="storefront"
                    tone="blue"
                    label="Edit profile"
                    detail="Names, category and services"
                    onPress={open("edit-profile")}
                />
                <SettingsRow
                    icon="location"
                    tone="green"
                    label="Location and radius"
                    detail={[member.areaLabel, `${member.radiusKm} km`].filter(Boolean).join(" · ")}
                    onPress={open("location")}
                />
                <SettingsRow
                    icon="notifications"
                    tone="purple"
                    label="Notifications"
                    detail="What we tell you about"
                    onPress={open("notifications")}
                />
            </Section>
            <SafetySettings />
            <Section title="Account">
                <SettingsRow
                    icon="log-out"
                    tone="grey"
                    label="Sign out"
                    detail={member.email}
                    onPress={signOut}
                />
            </Section>
            <Text variant="caption" tone="muted" className="text-center">
                {TOWNS_CREDIT}
            </Text>
        </ScrollBody>
    );
}
