import { previewOf } from "@goodturn/rules/messages";
import { keepLeftToRight } from "./textDirection";

const OPENINGS = { swap: "proposed a swap", share: "asked for this", help: "offered to help" };

export const chatDraftName = (conversationId) => `chat/${conversationId}`;

/** "Ben proposed a swap": how a chat began. */
export const describeOpening = ({ responderId, responder, post, ringLeg }, member) =>
    ringLeg
        ? "All three agreed to the ring"
        : `${responderId === member.id ? "You" : keepLeftToRight(responder.displayName)} ${OPENINGS[post.type]}`;

/** A chat's line in the list: whatever most needs the member, with a `flag` when it is their own unsent text. */
export function latestLineOf({ lastMessage, unread }, { unsent, draft }) {
    if (unsent?.status === "failed") return { flag: "Failed", flagTone: "red", text: previewOf(unsent) };
    if (unsent) return { flag: "Sending", flagTone: "muted", text: previewOf(unsent) };
    if (draft?.trim() && !unread) return { flag: "Draft", flagTone: "amber", text: draft };
    return { text: lastMessage || "No messages yet" };
}
