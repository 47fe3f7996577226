import { previewOf } from "@goodturn/rules/messages";
import { hasToggleOn } from "@goodturn/rules/notices";
import { usePathname } from "expo-router";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../context/ServicesContext";
import { useMember } from "./useMember";

/** Has the screen reader say what a badge only shows. An open chat and a Notifier's toast speak for themselves. */
export function useMessageAnnouncements() {
    const { chat, notifier } = useServices();
    const member = useMember();
    const pathname = usePathname();

    useEffect(() => {
        if (notifier || !hasToggleOn(member, "messages")) return;
        return chat.on("frame", (frame) => {
            const isTheirs = frame.type === "message" && frame.senderId !== member.id;
            if (isTheirs && pathname !== `/chat/${frame.conversationId}`)
                AccessibilityInfo.announceForAccessibility(`New message: ${previewOf(frame)}`);
        });
    }, [chat, notifier, member, pathname]);
}
