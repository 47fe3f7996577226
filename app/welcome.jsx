import { useRouter } from "expo-router";
import { View } from "react-native";
import { PageLinks } from "../components/account/PageLinks";
import { Button, Card, Heading, IconTile, Notice, Screen, ScrollBody, Text } from "../components/kit";
import { Wordmark } from "../components/shell/Wordmark";
import { SoftCircles } from "../components/welcome/SoftCircles";
import { useBottomRoom } from "../context/BottomRoomContext";
import { useServices } from "../context/ServicesContext";
import { usePasskeySignIn } from "../hooks/usePasskeys";
import { useSession } from "../hooks/useSession";

const WAYS = [
    {
        icon: "swap-horizontal",
        tone: "blue",
        title: "Swap a service",
        example: "Haircuts for bookkeeping.",
    },
    {
        icon: "gift",
        tone: "green",
        title: "Share what's spare",
        example: "Today's bread, old shelves.",
    },
    { icon: "hand-left", tone: "amber", title: "Ask for help", example: "A ladder, a van, an hour." },
];

export default function Welcome() {
    const router = useRouter();
    const { hasLapsed, wasDeleted } = useSession();
    const { passkeys } = useServices();
    const signIn = usePasskeySignIn();
    const bottomRoom = useBottomRoom();
    return (
        <Screen backdrop={<SoftCircles />}>
            <ScrollBody className="gap-6" contentContainerStyle={{ flexGrow: 1 }}>
                <Wordmark />
                <View className="grow justify-center gap-5">
                    <Heading
                        variant="display"
                        label="For local businesses"
                        title="One good turn deserves another"
                    />
                    <Text tone="grey">
                        Cut costs, pool resources and back each other up, with the owners and self-employed
                        people near you.
                    </Text>
                    <Card className="gap-4">
                        {WAYS.map(({ icon, tone, title, example }) => (
                            <View key={title} className="flex-row items-center gap-3">
                                <IconTile icon={icon} tone={tone} size={44} />
                                <View className="flex-1">
                                    <Text variant="strong">{title}</Text>
                                    <Text variant="small" tone="muted">
                                        {example}
                                    </Text>
                                </View>
                            </View>
                        ))}
                    </Card>
                </View>
                <PageLinks />
            </ScrollBody>
            <View className="gap-3 px-5 pt-3" style={{ paddingBottom: bottomRoom }}>
                <Notice message={hasLapsed && "You were signed out. Sign in again to carry on."} />
                <Notice
                    message={wasDeleted && "Your account is being deleted. Thank you for your good turns."}
                />
                <Notice tone="red" message={signIn.error?.message} />
                <Button
                    icon="mail"
                    label="Continue with e-mail"
                    onPress={() => router.push("/screens/sign-in")}
                />
                {passkeys && (
                    <Button
                        variant="secondary"
                        icon="finger-print"
                        label="Sign in with a passkey"
                        isBusy={signIn.isBusy}
                        onPress={() => signIn.run()}
                    />
                )}
            </View>
        </Screen>
    );
}
