import { foodPost, helpPost, swapPost } from "../../posts.js";
import { firstPage, thePost } from "../examples.js";
import { ANY_MEMBER, AUTHOR_ONLY, UNLESS_BLOCKED, unlessSuspended } from "../outcomes.js";

const publishing = (postAt) => ({
    route: "POST /posts",
    example: ({ server }) => ({ body: postAt(server.clock.now()) }),
    outcomes: unlessSuspended(ANY_MEMBER),
});

const changing = (body, outcomes) => ({
    route: "PATCH /posts/:id",
    by: "author",
    example: (scene) => ({ ...thePost(scene), body }),
    outcomes,
});

export default [
    {
        route: "GET /posts",
        example: ({ post }) => ({
            query: { geohash: post.geohash.slice(0, 5), type: "swap", withinRadius: true, limit: 100 },
        }),
        outcomes: ANY_MEMBER,
    },
    publishing(() => swapPost({ lat: 51.45, lng: -2.58, atHome: false, photoUrls: [] })),
    publishing(foodPost),
    publishing(helpPost),
    { route: "GET /posts/:id", example: thePost, outcomes: UNLESS_BLOCKED },
    changing(
        swapPost({ title: "Cake for bookkeeping", lat: 51.45, lng: -2.58 }),
        unlessSuspended(AUTHOR_ONLY),
    ),
    changing({ action: "close" }, AUTHOR_ONLY),
    {
        route: "DELETE /posts/:id",
        by: "author",
        example: (scene) => ({ ...thePost(scene), query: { confirm: true } }),
        outcomes: AUTHOR_ONLY,
    },
    { route: "GET /members/me/posts", by: "author", example: firstPage, outcomes: ANY_MEMBER },
];
