import { pageQuerySchema } from "@goodturn/rules/fields";
import { decisionSchema, sanctionSchema } from "@goodturn/rules/moderation";
import { decideReport } from "../actions/moderation/decide.js";
import { listHiddenPosts, unhidePost } from "../actions/moderation/hiding.js";
import { listLog, listQueue } from "../actions/moderation/queue.js";
import { listHiddenReferences, unhideReference } from "../actions/moderation/references.js";
import { imposeSuspension, liftSuspension, listSuspendedMembers } from "../actions/moderation/suspension.js";

export const moderationRoutes = [
    {
        method: "GET",
        path: "/moderation/reports",
        access: "moderator",
        query: pageQuerySchema,
        handle: (context, { member, query }) => listQueue(context, member, query),
    },
    {
        method: "PATCH",
        path: "/moderation/reports/:id",
        access: "moderator",
        body: decisionSchema,
        handle: (context, { member, params, body }) => decideReport(context, member, params.id, body),
    },
    {
        method: "GET",
        path: "/moderation/hidden-posts",
        access: "moderator",
        query: pageQuerySchema,
        handle: (context, { query }) => listHiddenPosts(context, query),
    },
    {
        method: "DELETE",
        path: "/moderation/hidden-posts/:postId",
        access: "moderator",
        handle: (context, { member, params }) => unhidePost(context, member, params.postId),
    },
    {
        method: "GET",
        path: "/moderation/hidden-references",
        access: "moderator",
        query: pageQuerySchema,
        handle: (context, { query }) => listHiddenReferences(context, query),
    },
    {
        method: "DELETE",
        path: "/moderation/hidden-references/:referenceId",
        access: "moderator",
        handle: (context, { member, params }) => unhideReference(context, member, params.referenceId),
    },
    {
        method: "GET",
        path: "/moderation/suspensions",
        access: "moderator",
        query: pageQuerySchema,
        handle: (context, { query }) => listSuspendedMembers(context, query),
    },
    {
        method: "PUT",
        path: "/moderation/suspensions/:memberId",
        access: "moderator",
        body: sanctionSchema,
        handle: (context, { member, params, body }) =>
            imposeSuspension(context, member, params.memberId, body),
    },
    {
        method: "DELETE",
        path: "/moderation/suspensions/:memberId",
        access: "moderator",
        handle: (context, { member, params }) => liftSuspension(context, member, params.memberId),
    },
    {
        method: "GET",
        path: "/moderation/log",
        access: "moderator",
        query: pageQuerySchema,
        handle: (context, { query }) => listLog(context, query),
    },
];
