import { pageQuerySchema } from "@goodturn/rules/fields";
import { directoryQuerySchema, invitationSchema, savedSearchSchema } from "@goodturn/rules/search";
import { listBusinesses } from "../actions/search/directory.js";
import { invite, listInvitations } from "../actions/search/invitations.js";
import { listOpenPosts } from "../actions/search/posts.js";
import { listSavedSearches, removeSavedSearch, saveSearch } from "../actions/search/savedSearches.js";

export const searchRoutes = [
    {
        method: "GET",
        path: "/businesses",
        access: "member",
        query: directoryQuerySchema,
        handle: (context, { member, query }) => listBusinesses(context, member, query),
    },
    {
        method: "GET",
        path: "/members/:id/posts",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, params, query }) => listOpenPosts(context, member, params.id, query),
    },
    {
        method: "GET",
        path: "/members/:id/invitations",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, params, query }) => listInvitations(context, member, params.id, query),
    },
    {
        method: "POST",
        path: "/posts/:id/invitations",
        access: "contributor",
        body: invitationSchema,
        status: 201,
        handle: (context, { member, params, body, attempt }) =>
            invite(context, member, params.id, body, attempt),
    },
    {
        method: "GET",
        path: "/saved-searches",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, query }) => listSavedSearches(context, member, query),
    },
    {
        method: "POST",
        path: "/saved-searches",
        access: "member",
        body: savedSearchSchema,
        status: 201,
        handle: (context, { member, body, attempt }) => saveSearch(context, member, body, attempt),
    },
    {
        method: "DELETE",
        path: "/saved-searches/:id",
        access: "member",
        handle: (context, { member, params }) => removeSavedSearch(context, member, params.id),
    },
];
