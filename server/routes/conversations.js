import { pageQuerySchema } from "@goodturn/rules/fields";
import { messagesQuerySchema, readMarkSchema } from "@goodturn/rules/messages";
import { listConversations, readConversation } from "../actions/chat/conversations.js";
import { listMessages } from "../actions/chat/history.js";
import { countUnread, markRead } from "../actions/chat/unread.js";

export const conversationRoutes = [
    {
        method: "GET",
        path: "/conversations",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, query }) => listConversations(context, member, query),
    },
    {
        method: "GET",
        path: "/conversations/unread",
        access: "member",
        handle: (context, { member }) => countUnread(context, member),
    },
    {
        method: "GET",
        path: "/conversations/:id",
        access: "member",
        handle: (context, { member, params }) => readConversation(context, member, params.id),
    },
    {
        method: "GET",
        path: "/conversations/:id/messages",
        access: "member",
        query: messagesQuerySchema,
        handle: (context, { member, params, query }) => listMessages(context, member, params.id, query),
    },
    {
        method: "POST",
        path: "/conversations/:id/read",
        access: "member",
        body: readMarkSchema,
        handle: (context, { member, params, body }) => markRead(context, member, params.id, body),
    },
];
