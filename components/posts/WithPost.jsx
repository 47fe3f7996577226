import { useRouter } from "expo-router";
import { useServerData } from "../../hooks/useServerData";
import { Button, EmptyState, FailedState, InnerScreen, LoadingState } from "../kit";

function Absence({ error, onRetry }) {
    const router = useRouter();
    if (!error) return <LoadingState count={2} />;
    if (error.isTemporary) return <FailedState message={error.message} onRetry={onRetry} />;
    return (
        <EmptyState
            icon="file-tray-outline"
            tone="grey"
            message="This post is no longer available."
            detail="Its author may have taken it down."
        >
            <Button variant="secondary" label="See nearby posts" onPress={() => router.dismissTo("/")} />
        </EmptyState>
    );
}

/** Calls `children` with the post once it is known. Until then it is a whole page, headed `title`. */
export function WithPost({ id, title, children }) {
    const { data: post, error, refresh } = useServerData(`/posts/${encodeURIComponent(id)}`);
    if (post) return children(post);
    return (
        <InnerScreen title={title}>
            <Absence error={error} onRetry={refresh} />
        </InnerScreen>
    );
}
