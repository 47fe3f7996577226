import { FlatList, View } from "react-native";
import { useMember } from "../../hooks/useMember";
import { chatRowsOf } from "../../utils/chatRows";
import { Notice, Spinner } from "../kit";
import { ChatOpening } from "./ChatOpening";
import { MessageRow } from "./MessageRow";

// A member who has scrolled back keeps their place when a message arrives; one near the end follows it.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** Inverted, so that it opens on the newest message and neither the keyboard nor an older page moves it. */
export function MessageList({ conversation, thread, ref }) {
    const member = useMember();
    const { response, lastSeq } = conversation;
    const isWhole = thread.isLoaded ? !thread.hasOlder : lastSeq === 0;

    function renderBeginning() {
        if (isWhole) return response && <ChatOpening response={response} />;
        if (!thread.error) return <Spinner />;
        return (
            <Notice
                tone="grey"
                title="Earlier messages"
                message={thread.error.message}
                onAction={thread.loadOlder}
            />
        );
    }

    return (
        <FlatList
            ref={ref}
            inverted
            tabIndex={0}
            data={chatRowsOf(thread.messages, isWhole && response?.createdAt)}
            renderItem={({ item: { message, isFirstOfDay } }) => (
                <MessageRow
                    message={message}
                    isMine={message.senderId === member.id}
                    isFirstOfDay={isFirstOfDay}
                />
            )}
            ListFooterComponent={<View className="px-5 pb-2">{renderBeginning()}</View>}
            onEndReached={thread.hasOlder ? thread.loadOlder : undefined}
            onEndReachedThreshold={1}
            initialNumToRender={8}
            windowSize={2.4}
            maintainVisibleContentPosition={KEEP_PLACE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingVertical: 8 }}
            style={{ flex: 1 }}
        />
    );
}
