import { messageFrameSchema, messagesQuerySchema, readMarkSchema } from "@goodturn/rules/messages";
import { whyNotContribute } from "@goodturn/rules/refusals";
import { claimPhotos } from "./photoRoutes";
import { found, parse, refuseIf } from "./refusals";
import { byId, conversationView, isUnblocked, pageOf, unreadIn } from "./views";

const chatsOf = ({ db, member }) =>
    db.conversations.filter(
        ({ memberIds }) => memberIds.includes(member.id) && isUnblocked({ db, member }, ...memberIds),
    );

const findChat = (call, id = call.params.id) => found(byId(chatsOf(call), id));

function announceUnread({ push }, chat, memberId) {
    push([memberId], {
        type: "unread",
        conversationId: chat.id,
        count: unreadIn(chat, memberId),
        lastSeq: chat.messages.length,
    });
}

export const chatRoutes = {
    "GET /conversations": (call) =>
        pageOf(chatsOf(call), call.query, (chat) => conversationView(call.db, chat, call.member)),

    "GET /conversations/unread": (call) => ({
        count: chatsOf(call).reduce((sum, chat) => sum + unreadIn(chat, call.member.id), 0),
    }),

    "GET /conversations/:id": (call) => conversationView(call.db, findChat(call), call.member),

    "GET /conversations/:id/messages": (call) => {
        const { messages } = findChat(call);
        const { after } = parse(messagesQuerySchema, call.query);
        if (after !== undefined) return pageOf(messages.slice(after), call.query);
        const { items, nextCursor } = pageOf(messages.toReversed(), call.query);
        return { items: items.reverse(), nextCursor };
    },

    "POST /conversations/:id/read": (call) => {
        const chat = findChat(call);
        const { id } = call.member;
        chat.readSeqs[id] = Math.max(chat.readSeqs[id] ?? 0, parse(readMarkSchema, call.body).seq);
        announceUnread(call, chat, id);
        return { unread: unreadIn(chat, id) };
    },

    // A frame is routed like a request, so that a test can replace its answer in the same way.
    "FRAME /message": (call) => {
        const { db, member, push, now } = call;
        const { type, ...content } = parse(messageFrameSchema, call.body);
        const chat = findChat(call, content.conversationId);
        refuseIf(whyNotContribute(member));
        if (content.kind === "photo") claimPhotos(call, "body", [content.body]);
        if (!byId(chat.messages, content.id)) {
            const seq = chat.messages.length + 1;
            const message = { ...content, senderId: member.id, sentAt: now.toISOString(), seq };
            chat.messages.push({ ...message, status: "sent" });
            db.conversations = [chat, ...db.conversations.filter((other) => other !== chat)];
            push(chat.memberIds, { type, ...message });
            announceUnread(
                call,
                chat,
                chat.memberIds.find((id) => id !== member.id),
            );
        }
        return { type: "ack", id: content.id, seq: byId(chat.messages, content.id).seq };
    },
};
