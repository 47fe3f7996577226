import { useRouter } from "expo-router";
import { useRef } from "react";
import { ConversationRow } from "../../../components/chat/ConversationRow";
import { Button, EmptyState, Heading, List, LoadingState } from "../../../components/kit";
import { usePagedList } from "../../../hooks/usePagedList";
import { useTabReselect } from "../../../hooks/useTabReselect";

export default function Chats() {
    const router = useRouter();
    const chats = usePagedList("/conversations");
    const list = useRef(null);

    useTabReselect(() => {
        list.current?.scrollToOffset({ offset: 0 });
        chats.refresh();
    });

    return (
        <List
            ref={list}
            header={<Heading label="Messages" title="Your chats" />}
            items={chats.items}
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
            isLoading={chats.isLoading}
            error={chats.error}
            onRefresh={chats.refresh}
            hasMore={chats.hasMore}
            onLoadMore={chats.loadMore}
        />
    );
}
