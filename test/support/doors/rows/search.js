import { firstPage } from "../examples.js";
import { ANY_MEMBER, AUTHOR_ONLY, UNLESS_BLOCKED, unlessSuspended } from "../outcomes.js";

const SEARCH = { q: "chairs", type: "share" };

const saved = ({ responder }) => responder.post("/saved-searches", SEARCH);

const ofAuthor = ({ author }) => ({ params: { id: author.id }, ...firstPage() });

export default [
    {
        route: "GET /businesses",
        async example({ author }) {
            await author.update({ inDirectory: true });
            return { query: { q: "coffee", category: "food", limit: 30 } };
        },
        outcomes: ANY_MEMBER,
    },
    { route: "GET /members/:id/posts", example: ofAuthor, outcomes: UNLESS_BLOCKED },
    { route: "GET /members/:id/invitations", example: ofAuthor, outcomes: UNLESS_BLOCKED },
    {
        route: "POST /posts/:id/invitations",
        by: "author",
        example: async ({ author, responder }) => ({
            params: { id: (await author.publish()).id },
            body: { memberId: responder.id },
        }),
        outcomes: { ...unlessSuspended(AUTHOR_ONLY), blocked: "not_found" },
    },
    { route: "GET /saved-searches", example: (scene) => saved(scene).then(firstPage), outcomes: ANY_MEMBER },
    { route: "POST /saved-searches", example: () => ({ body: SEARCH }), outcomes: ANY_MEMBER },
    {
        route: "DELETE /saved-searches/:id",
        example: async (scene) => ({ params: { id: (await saved(scene)).id } }),
        outcomes: { ...ANY_MEMBER, stranger: "not_found", moderator: "not_found" },
    },
];
