import { useRouter } from "expo-router";
import { useServerData } from "../../hooks/useServerData";
import { IconButton } from "../kit";

export function UpdatesBell() {
    const router = useRouter();
    const count = useServerData("/notices/unread").data?.count ?? 0;
    return (
        <IconButton
            icon={count > 0 ? "notifications" : "notifications-outline"}
            tone={count > 0 ? "accent" : "ink"}
            label="Updates"
            badge={count}
            onPress={() => router.push("/screens/updates")}
        />
    );
}
