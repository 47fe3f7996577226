import { isListed } from "@goodturn/rules/postLife";
import { useRouter } from "expo-router";
import { View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { useServerData } from "../../hooks/useServerData";
import { Button, Text } from "../kit";

/** Leads from a share to what is left of it now, however often the rest has been posted since. */
export function RemainderLink({ remainderId }) {
    const router = useRouter();
    const now = useNow();
    const { data: rest } = useServerData(`/posts/${remainderId}`);
    if (!rest) return null;
    if (!isListed(rest, now)) return rest.remainderId && <RemainderLink remainderId={rest.remainderId} />;

    return (
        <View className="gap-2">
            <Text variant="smallStrong" tone="green">{`Still on offer: ${rest.quantity}`}</Text>
            <Button isCompact label="See what's left" onPress={() => router.push(`/post/${rest.id}`)} />
        </View>
    );
}
