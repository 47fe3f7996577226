import { joinWithSwap, swapOf } from "../../matches.js";
import { firstPage } from "../examples.js";
import { ANY_MEMBER, AUTHOR_ONLY, unlessSuspended } from "../outcomes.js";

/** A ring of the author, the responder and a third neighbour, as the author would name it. */
async function ringMatch({ server, home, author, responder }) {
    const own = await author.publish(swapOf("books", "plumbing"));
    const receiver = await responder.publish(swapOf("photos", "books"));
    const supplier = await joinWithSwap(server, { ...home, lat: home.lat + 0.001 }, "plumbing", "photos");
    return { params: { id: own.id }, postIds: [supplier.swap.id, receiver.id] };
}

async function theRing(scene) {
    const { params, postIds } = await ringMatch(scene);
    const { id } = await scene.author.post(`/posts/${params.id}/rings`, { postIds });
    return { params: { id } };
}

const byAuthor = (route, example, outcomes) => ({ route, by: "author", example, outcomes });

const MEMBERS_OF_RING = { ...ANY_MEMBER, stranger: "not_found", moderator: "not_found" };

export default [
    byAuthor(
        "GET /posts/:id/matches",
        async (scene) => ({ params: (await ringMatch(scene)).params, query: { limit: 30 } }),
        AUTHOR_ONLY,
    ),
    byAuthor("GET /members/me/matches", (scene) => ringMatch(scene).then(firstPage), ANY_MEMBER),
    byAuthor(
        "POST /posts/:id/dismissals",
        (scene) =>
            ringMatch(scene).then(({ params, postIds }) => ({ params, body: { kind: "ring", postIds } })),
        AUTHOR_ONLY,
    ),
    byAuthor(
        "POST /posts/:id/rings",
        (scene) => ringMatch(scene).then(({ params, postIds }) => ({ params, body: { postIds } })),
        { ...unlessSuspended(AUTHOR_ONLY), blocked: "wrong_state" },
    ),
    { route: "GET /rings", example: (scene) => theRing(scene).then(firstPage), outcomes: ANY_MEMBER },
    { route: "GET /rings/:id", example: theRing, outcomes: MEMBERS_OF_RING },
    {
        route: "PATCH /rings/:id",
        example: async (scene) => ({ ...(await theRing(scene)), body: { action: "agree" } }),
        outcomes: { ...MEMBERS_OF_RING, blocked: "wrong_state", suspended: "wrong_state" },
    },
];
