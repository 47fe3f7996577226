import { useRouter } from "expo-router";
import { IconButton } from "../kit";

export function SearchTile() {
    const router = useRouter();
    return <IconButton icon="search" label="Search" onPress={() => router.push("/screens/search")} />;
}
