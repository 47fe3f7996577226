import { DELETION_TERMS } from "@goodturn/rules/account";
import { View } from "react-native";
import { DownloadDataRow } from "../../../components/account/DownloadDataRow";
import { Button, InnerScreen, Notice, Section, Text } from "../../../components/kit";
import { useDeleteAccount } from "../../../hooks/useLeaving";

export default function DeleteAccount() {
    const deletion = useDeleteAccount();
    const footer = (
        <>
            <Notice tone="red" message={deletion.error?.message} />
            <Button
                variant="danger"
                icon="trash"
                label="Delete my account"
                isBusy={deletion.isBusy}
                onPress={deletion.run}
            />
        </>
    );

    return (
        <InnerScreen
            label="Account"
            title="Data deletion"
            fallback="/profile"
            footer={footer}
            className="gap-6"
        >
            <Section title="Straight away">
                <Text>{DELETION_TERMS.atOnce}</Text>
            </Section>
            <Section title="What is erased">
                <Text>{DELETION_TERMS.removed}</Text>
            </Section>
            <DownloadDataRow />
            <Section title="What is kept">
                {DELETION_TERMS.kept.map((line) => (
                    <View key={line} className="flex-row gap-2">
                        <Text variant="small" tone="muted" aria-hidden>
                            •
                        </Text>
                        <Text variant="small" tone="muted" className="flex-1">
                            {line}
                        </Text>
                    </View>
                ))}
            </Section>
        </InnerScreen>
    );
}
