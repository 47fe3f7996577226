import { PUBLIC_PAGES } from "@goodturn/rules/account";
import { useRouter } from "expo-router";
import { useSignOut, useSignOutEverywhere } from "../../hooks/useLeaving";
import { useMember } from "../../hooks/useMember";
import { usePublicPage } from "../../hooks/usePublicPage";
import { Notice, Section, SettingsRow } from "../kit";
import { DownloadDataRow } from "./DownloadDataRow";

const PAGES = [
    { ...PUBLIC_PAGES.rules, icon: "people" },
    { ...PUBLIC_PAGES.privacy, icon: "lock-closed" },
    { ...PUBLIC_PAGES.contact, icon: "mail" },
];

export function AccountSettings() {
    const router = useRouter();
    const { email } = useMember();
    const openPage = usePublicPage();
    const signOut = useSignOut();
    const everywhere = useSignOutEverywhere();

    return (
        <>
            <Section title="Account">
                <SettingsRow
                    icon="finger-print"
                    tone="blue"
                    label="Passkeys"
                    detail="Sign in without a code"
                    onPress={() => router.push("/screens/passkeys")}
                />
                <DownloadDataRow />
                <SettingsRow icon="log-out" tone="grey" label="Sign out" detail={email} onPress={signOut} />
                <SettingsRow
                    icon="phone-portrait"
                    tone="grey"
                    label="Sign out everywhere"
                    detail="If a phone is lost or shared"
                    isBusy={everywhere.isBusy}
                    onPress={everywhere.run}
                />
                <Notice tone="red" message={everywhere.error?.message} />
                <SettingsRow
                    icon="trash"
                    tone="red"
                    label="Request data deletion"
                    detail="Erase your account for good"
                    onPress={() => router.push("/screens/delete-account")}
                />
            </Section>
            <Section title="About Goodturn">
                {PAGES.map((page) => (
                    <SettingsRow
                        key={page.path}
                        icon={page.icon}
                        tone="grey"
                        label={page.title}
                        onPress={() => openPage(page)}
                    />
                ))}
            </Section>
        </>
    );
}
