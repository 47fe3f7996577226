import { useRouter } from "expo-router";
import { Button } from "../kit";

export function PostAgainButton({ post, ...look }) {
    const router = useRouter();
    return (
        <Button
            isCompact
            label="Post again"
            icon="repeat"
            onPress={() => router.push(`/post/new?from=${post.id}`)}
            {...look}
        />
    );
}
