import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { Conversation } from "../../../components/chat/Conversation";
import { Button, EmptyState, FailedState, InnerScreen, LoadingState } from "../../../components/kit";
import { ReportButton } from "../../../components/safety/ReportButton";
import { useServerData } from "../../../hooks/useServerData";
import { useThread } from "../../../hooks/useThread";

export default function Chat() {
    const id = encodeURIComponent(useLocalSearchParams().id);
    const router = useRouter();
    const { data: conversation, error, refresh } = useServerData(`/conversations/${id}`);
    const thread = useThread(id);
    // Kept so that someone who sends abuse and then blocks can still be reported.
    const [otherId, setOtherId] = useState();
    if (conversation && conversation.otherMember?.id !== otherId) setOtherId(conversation.otherMember?.id);

    if (conversation?.id === id) return <Conversation key={id} conversation={conversation} thread={thread} />;

    function renderState() {
        if (!conversation && !error) return <LoadingState isCompact />;
        if (error?.isTemporary) return <FailedState message={error.message} onRetry={refresh} />;
        return (
            <EmptyState icon="chatbubbles-outline" tone="grey" message="This chat isn't available.">
                <Button
                    variant="secondary"
                    label="See your chats"
                    onPress={() => router.dismissTo("/chats")}
                />
                {otherId && <ReportButton report={{ targetType: "member", targetId: otherId }} />}
            </EmptyState>
        );
    }

    return (
        <InnerScreen label="Messages" title="Chat" fallback="/chats">
            {renderState()}
        </InnerScreen>
    );
}
