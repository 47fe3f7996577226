import { whyNotAddPasskey } from "@goodturn/rules/passkeys";
import {
    Button,
    EmptyState,
    IconButton,
    InnerHeader,
    List,
    LoadingState,
    Notice,
    Screen,
    SettingsRow,
} from "../../../components/kit";
import { useServices } from "../../../context/ServicesContext";
import { listPropsOf, usePagedList } from "../../../hooks/usePagedList";
import { useAddPasskey, useRemovePasskey } from "../../../hooks/usePasskeys";
import { formatDate } from "../../../utils/format";

const historyOf = ({ createdAt, lastUsedAt }) =>
    `Added ${formatDate(createdAt)}\n${lastUsedAt ? `Last used ${formatDate(lastUsedAt)}` : "Not used yet"}`;

function AddPasskey({ count }) {
    const { passkeys } = useServices();
    const add = useAddPasskey();
    if (!passkeys)
        return <Notice message="Passkeys can't be added on this phone. You can still sign in by e-mail." />;
    return (
        <>
            <Notice tone="red" message={add.error?.message} />
            <Button
                icon="add"
                label="Add a passkey"
                isBusy={add.isBusy}
                disabledReason={whyNotAddPasskey(count)?.message}
                onPress={() => add.run()}
            />
        </>
    );
}

export default function Passkeys() {
    const list = usePagedList("/passkeys");
    const remove = useRemovePasskey();

    const renderPasskey = ({ item: passkey }) => (
        <SettingsRow icon="finger-print" tone="blue" label={passkey.name} detail={historyOf(passkey)}>
            <IconButton
                icon="trash-outline"
                variant="plain"
                tone="red"
                label={`Remove ${passkey.name}`}
                onPress={() => remove.run(passkey)}
            />
        </SettingsRow>
    );

    return (
        <Screen footer={<AddPasskey count={list.items.length} />}>
            <InnerHeader label="Account" title="Passkeys" fallback="/profile" />
            <List
                {...listPropsOf(list)}
                renderItem={renderPasskey}
                skeleton={<LoadingState isCompact />}
                empty={
                    <EmptyState
                        icon="finger-print"
                        message="You have no passkeys yet."
                        detail="With one, you sign in with your face, fingerprint or screen lock, and no code."
                    />
                }
            />
        </Screen>
    );
}
