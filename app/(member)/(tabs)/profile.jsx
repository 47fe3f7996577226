import { TOWNS_CREDIT } from "@goodturn/rules/places";
import { useRouter } from "expo-router";
import { AccountSettings } from "../../../components/account/AccountSettings";
import { DirectorySwitch } from "../../../components/directory/DirectorySwitch";
import { Heading, ScrollBody, Section, SettingsRow, Text } from "../../../components/kit";
import { OwnBusinessCard } from "../../../components/profile/OwnBusinessCard";
import { InviteNeighbourRow } from "../../../components/sharing/InviteNeighbour";
import { SafetySettings } from "../../../components/safety/SafetySettings";
import { SuspensionNotice } from "../../../components/safety/SuspensionNotice";
import { useMember } from "../../../hooks/useMember";
import { formatMonth, formatRadius } from "../../../utils/format";

export default function Profile() {
    const router = useRouter();
    const member = useMember();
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
                    detail={[member.areaLabel, formatRadius(member.radiusKm)].filter(Boolean).join(" · ")}
                    onPress={open("location")}
                />
                <SettingsRow
                    icon="notifications"
                    tone="purple"
                    label="Notifications"
                    detail="What we tell you about"
                    onPress={open("notifications")}
                />
                <DirectorySwitch />
            </Section>
            <SafetySettings />
            <AccountSettings />
            <Text variant="caption" tone="muted" className="text-center">
                {TOWNS_CREDIT}
            </Text>
        </ScrollBody>
    );
}
