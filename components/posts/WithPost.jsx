import { useRouter } from "expo-router";
import { useServerData } from "../../hooks/useServerData";
import { AbsentRecord, Button, InnerScreen } from "../kit";

/** Calls `children` with the post once it is known. Until then it is a whole page, headed `title`. */
export function WithPost({ id, title, children }) {
    const router = useRouter();
    const { data: post, error, refresh } = useServerData(`/posts/${encodeURIComponent(id)}`);
    if (post) return children(post);
    return (
        <InnerScreen title={title}>
            <AbsentRecord
                error={error}
                onRetry={refresh}
                icon="file-tray-outline"
                message="This post is no longer available."
                detail="Its author may have taken it down."
            >
                <Button variant="secondary" label="See nearby posts" onPress={() => router.dismissTo("/")} />
            </AbsentRecord>
        </InnerScreen>
    );
}
