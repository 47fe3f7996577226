import { memo } from "react";
import { View } from "react-native";
import { DayLine } from "./DayLine";
import { FailedMessage } from "./FailedMessage";
import { MessageBubble } from "./MessageBubble";

export const MessageRow = memo(function MessageRow({ message, isMine, isFirstOfDay }) {
    return (
        <View className="px-5 py-1">
            {isFirstOfDay && <DayLine instant={message.sentAt} />}
            {message.status === "failed" ? (
                <FailedMessage message={message} />
            ) : (
                <View
                    accessible
                    role="article"
                    className={`max-w-[85%] ${isMine ? "self-end" : "self-start"}`}
                >
                    <MessageBubble message={message} isMine={isMine} />
                </View>
            )}
        </View>
    );
});
