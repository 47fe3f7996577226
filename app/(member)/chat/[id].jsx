import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { Conversation } from "../../../components/chat/Conversation";
import { AbsentRecord, Button, InnerScreen, LoadingState } from "../../../components/kit";
import { ReportButton } from "../../../components/safety/ReportButton";
import { useServerData } from "../../../hooks/useServerData";
import { useThread } from "../../../hooks/useThread";

// A link such as /chat/unread reads something that is no chat.
const NOT_A_CHAT = { isTemporary: false };

export default function Chat() {
    const id = encodeURIComponent(useLocalSearchParams().id);
    const router = useRouter();
    const { data: conversation, error, refresh } = useServerData(`/conversations/${id}`);
    const thread = useThread(id);
    // Kept so that someone who sends abuse and then blocks can still be reported.
    const [otherId, setOtherId] = useState();
    if (conversation && conversation.otherMember?.id !== otherId) setOtherId(conversation.otherMember?.id);

    if (conversation?.id === id) return <Conversation key={id} conversation={conversation} thread={thread} />;

    return (
        <InnerScreen label="Messages" title="Chat" fallback="/chats">
            <AbsentRecord
                error={conversation ? NOT_A_CHAT : error}
                onRetry={refresh}
                skeleton={<LoadingState isCompact />}
                icon="chatbubbles-outline"
                message="This chat isn't available."
            >
                <Button
                    variant="secondary"
                    label="See your chats"
                    onPress={() => router.dismissTo("/chats")}
                />
                {otherId && <ReportButton report={{ targetType: "member", targetId: otherId }} />}
            </AbsentRecord>
        </InnerScreen>
    );
}
