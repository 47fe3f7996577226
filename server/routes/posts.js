import { pageQuerySchema } from "@goodturn/rules/fields";
import {
    feedQuerySchema,
    postChangeSchema,
    postDeletionQuerySchema,
    postSchema,
} from "@goodturn/rules/postFields";
import { readFeed } from "../actions/posts/feed.js";
import { actOnPost, deletePost } from "../actions/posts/life.js";
import { listOwnPosts, readPost } from "../actions/posts/read.js";
import { editPost, publishPost } from "../actions/posts/write.js";
import { searchPosts } from "../actions/search/posts.js";

export const postRoutes = [
    {
        method: "GET",
        path: "/posts",
        access: "member",
        query: feedQuerySchema,
        handle: (context, { member, query }) => (query.q ? searchPosts : readFeed)(context, member, query),
    },
    {
        method: "POST",
        path: "/posts",
        access: "contributor",
        body: postSchema,
        status: 201,
        handle: (context, { member, body, attempt }) => publishPost(context, member, body, attempt),
    },
    {
        method: "GET",
        path: "/posts/:id",
        access: "member",
        handle: (context, { member, params }) => readPost(context, member, params.id),
    },
    {
        method: "PATCH",
        path: "/posts/:id",
        access: "member",
        body: postChangeSchema,
        handle: (context, { member, params, body }) =>
            body.action
                ? actOnPost(context, member, params.id, body.action)
                : editPost(context, member, params.id, body),
    },
    {
        method: "DELETE",
        path: "/posts/:id",
        access: "member",
        query: postDeletionQuerySchema,
        handle: (context, { member, params, query }) => deletePost(context, member, params.id, query),
    },
    {
        method: "GET",
        path: "/members/me/posts",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, query }) => listOwnPosts(context, member, query),
    },
];
