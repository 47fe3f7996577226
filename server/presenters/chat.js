import { DELETED_MEMBER, LEAVER_MESSAGE } from "@goodturn/rules/messages";
import { pick } from "@goodturn/rules/pick";
import { hasLeft, presentCard } from "./members.js";
import { presentResponse } from "./responses.js";

const MESSAGE_FIELDS = ["id", "conversationId", "senderId", "kind", "body", "sentAt", "seq"];

export const otherMemberOf = (conversation, viewer) =>
    conversation.authorId === viewer.id ? conversation.responder : conversation.author;

export function presentConversation(conversation, viewer, now) {
    const isAuthor = conversation.authorId === viewer.id;
    const other = otherMemberOf(conversation, viewer);
    const summary = {
        ...pick(conversation, ["id", "lastMessage", "lastAt", "lastSeq"]),
        memberIds: [conversation.author, conversation.responder].map((member) =>
            hasLeft(member) ? null : member.id,
        ),
        unread: isAuthor ? conversation.authorUnread : conversation.responderUnread,
    };

    if (hasLeft(other)) {
        const lastMessage = conversation.isLastFromAuthor === isAuthor ? summary.lastMessage : DELETED_MEMBER;
        return { ...summary, lastMessage, otherMember: null, response: null };
    }
    return {
        ...summary,
        otherMember: presentCard(other),
        response: presentResponse(conversation.response, conversation, now),
    };
}

export const presentMessage = (message, { isFromLeaver = false } = {}) => ({
    ...pick(message, MESSAGE_FIELDS),
    ...(isFromLeaver && LEAVER_MESSAGE),
    status: "sent",
});
