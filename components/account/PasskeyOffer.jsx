import { View } from "react-native";
import { useAddPasskey, useIsPasskeyOffered } from "../../hooks/usePasskeys";
import { useSession } from "../../hooks/useSession";
import { Button, Card, IconTile, Notice, Text } from "../kit";

/** Sits above the feed after a sign-in by code, until it is answered or the app is closed. */
export function PasskeyOffer() {
    const isOffered = useIsPasskeyOffered();
    const { closePasskeyOffer } = useSession();
    const add = useAddPasskey();
    if (!isOffered) return null;

    return (
        <Card className="gap-3">
            <View className="flex-row items-center gap-3">
                <IconTile icon="finger-print" />
                <View className="flex-1">
                    <Text variant="strong">Skip the code next time</Text>
                    <Text variant="small" tone="muted">
                        Sign in with your face, fingerprint or screen lock.
                    </Text>
                </View>
            </View>
            <Notice tone="red" message={add.error?.message} />
            <View className="flex-row flex-wrap gap-2">
                <Button
                    isCompact
                    className="grow"
                    variant="secondary"
                    label="Not now"
                    onPress={closePasskeyOffer}
                />
                <Button
                    isCompact
                    className="grow"
                    label="Add a passkey"
                    isBusy={add.isBusy}
                    onPress={() => add.run()}
                />
            </View>
        </Card>
    );
}
