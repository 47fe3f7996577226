import { useRouter } from "expo-router";
import { Pressable } from "react-native";
import { Icon, Text } from "../kit";

export function ExchangesTile() {
    const router = useRouter();
    return (
        <Pressable
            role="button"
            aria-label="My exchanges"
            accessibilityHint="Totals and a record for your books"
            onPress={() => router.push("/screens/exchanges")}
            className="items-center gap-0.5 rounded-2xl border-2 border-line bg-panel px-2.5 py-1.5 active:opacity-70"
        >
            <Icon name="receipt" tone="green" />
            <Text variant="caption">Exchanges</Text>
        </Pressable>
    );
}
