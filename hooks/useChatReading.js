import { previewOf } from "@goodturn/rules/messages";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../context/ServicesContext";
import { useIsInView } from "./useIsInView";
import { useIsOffline } from "./useIsOffline";

/** While a chat is in view, marks what it shows as read and has the screen reader say what arrives. */
export function useChatReading({ id, unread, otherMember }, { syncedSeq }) {
    const { api, chat } = useServices();
    const isInView = useIsInView();
    const isOffline = useIsOffline();
    const seqToMark = isInView && !isOffline && unread > 0 ? syncedSeq : null;

    useEffect(() => {
        if (seqToMark === null) return;
        // The server's `unread` frame clears the badges. After a failure, the chat is marked when next in view.
        api.request("POST", `/conversations/${id}/read`, { body: { seq: seqToMark } }).catch(() => {});
    }, [api, id, seqToMark]);

    useEffect(() => {
        if (!isInView || !otherMember) return;
        return chat.on("frame", (frame) => {
            if (frame.type !== "message" || frame.conversationId !== id || frame.senderId !== otherMember.id)
                return;
            AccessibilityInfo.announceForAccessibility(`${otherMember.displayName}: ${previewOf(frame)}`);
        });
    }, [chat, id, isInView, otherMember]);
}
