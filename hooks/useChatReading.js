import { previewOf } from "@goodturn/rules/messages";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../context/ServicesContext";
import { useAccount } from "../context/StoresContext";
import { useIsInView } from "./useIsInView";
import { useIsOffline } from "./useIsOffline";

/** While a chat is in view, marks what it shows as read and has the screen reader say what arrives. */
export function useChatReading({ id, unread, lastSeq, otherMember }, { messages, syncedSeq }) {
    const { api, chat } = useServices();
    const { reads } = useAccount();
    const isInView = useIsInView();
    const isOffline = useIsOffline();

    // A message reaches the thread a moment before it is counted in the conversation.
    const hasUnread =
        unread > 0 || messages.findLast(({ senderId }) => senderId === otherMember?.id)?.seq > lastSeq;
    const seqToMark = isInView && !isOffline && hasUnread ? syncedSeq : null;

    useEffect(() => {
        if (seqToMark === null) return;
        api.request("POST", `/conversations/${id}/read`, { body: { seq: seqToMark } }).then(
            () => reads.markStale(["/conversations"]),
            // The chat stays unread, and is marked when it is next in view.
            () => {},
        );
    }, [api, reads, id, seqToMark]);

    useEffect(() => {
        if (!isInView || !otherMember) return;
        return chat.on("frame", (frame) => {
            if (frame.type !== "message" || frame.conversationId !== id || frame.senderId !== otherMember.id)
                return;
            AccessibilityInfo.announceForAccessibility(`${otherMember.displayName}: ${previewOf(frame)}`);
        });
    }, [chat, id, isInView, otherMember]);
}
