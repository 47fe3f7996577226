import { pageQuerySchema } from "@goodturn/rules/fields";
import { responseChangeSchema, responseSchema } from "@goodturn/rules/responses";
import { actOnResponse } from "../actions/responses/act.js";
import { listOwnResponses, listPostResponses, readResponse } from "../actions/responses/read.js";
import { respondToPost } from "../actions/responses/respond.js";

export const responseRoutes = [
    {
        method: "GET",
        path: "/posts/:id/responses",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, params, query }) => listPostResponses(context, member, params.id, query),
    },
    {
        method: "POST",
        path: "/posts/:id/responses",
        access: "contributor",
        body: responseSchema,
        status: 201,
        handle: (context, { member, params, body, attempt }) =>
            respondToPost(context, member, params.id, body, attempt),
    },
    {
        method: "GET",
        path: "/responses/:id",
        access: "member",
        handle: (context, { member, params }) => readResponse(context, member, params.id),
    },
    {
        method: "PATCH",
        path: "/responses/:id",
        access: "member",
        body: responseChangeSchema,
        handle: (context, { member, params, body }) => actOnResponse(context, member, params.id, body.action),
    },
    {
        method: "GET",
        path: "/members/me/responses",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, query }) => listOwnResponses(context, member, query),
    },
];
