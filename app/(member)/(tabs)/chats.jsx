import { useRouter } from "expo-router";
import { ConversationRow } from "../../../components/chat/ConversationRow";
import { Button, EmptyState, Heading, List, LoadingState } from "../../../components/kit";
import { usePagedList } from "../../../hooks/usePagedList";
import { useTabList } from "../../../hooks/useTabList";

export default function Chats() {
    const router = useRouter();
    const chats = usePagedList("/conversations");

    return (
        <List
            {...useTabList(chats)}
            header={<Heading label="Messages" title="Your chats" />}
            renderItem={({ item }) => <ConversationRow conversation={item} />}
            estimatedItemSize={114}
            skeleton={<LoadingState count={4} isCompact />}
            empty={
                <EmptyState
                    icon="chatbubbles-outline"
                    tone="purple"
                    message="No conversations yet."
                    detail="A chat opens when you respond to a post, or a neighbour responds to yours."
                >
                    <Button
                        variant="secondary"
                        label="See nearby posts"
                        onPress={() => router.navigate("/")}
                    />
                </EmptyState>
            }
        />
    );
}
