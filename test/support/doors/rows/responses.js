import { firstPage, thePost, theResponse } from "../examples.js";
import { ANY_MEMBER, PARTIES_ONLY, UNLESS_BLOCKED, unlessSuspended } from "../outcomes.js";

const acting = (by, action, outcomes) => ({
    route: "PATCH /responses/:id",
    by,
    async example(scene) {
        if (action === "complete") await scene.author.act(scene.response, "accept");
        return { ...theResponse(scene), body: { action } };
    },
    outcomes,
});

export default [
    {
        route: "GET /posts/:id/responses",
        example: (scene) => ({ ...thePost(scene), ...firstPage() }),
        outcomes: UNLESS_BLOCKED,
    },
    {
        route: "POST /posts/:id/responses",
        example: async ({ author }) => ({
            ...thePost({ post: await author.publish() }),
            body: { offerText: "A new logo" },
        }),
        outcomes: unlessSuspended(UNLESS_BLOCKED),
    },
    { route: "GET /responses/:id", example: theResponse, outcomes: PARTIES_ONLY },
    acting("author", "accept", unlessSuspended(PARTIES_ONLY)),
    acting("author", "decline", PARTIES_ONLY),
    acting("responder", "withdraw", PARTIES_ONLY),
    acting("responder", "complete", PARTIES_ONLY),
    { route: "GET /members/me/responses", example: firstPage, outcomes: ANY_MEMBER },
];
