import { earlier, HOUR } from "@goodturn/rules/time";
import { agree, complete, confirming, dealBetween, meetingIn, partOf, VALUES } from "../../exchanges.js";
import { itemPost } from "../../posts.js";
import { firstPage, theResponse } from "../examples.js";
import { ANY_MEMBER, AUTHOR_ONLY, PARTIES_ONLY, UNLESS_BLOCKED, unlessSuspended } from "../outcomes.js";

/** `prepare` runs once the scene's response is accepted, and returns the body if there is one. */
const onceAccepted = (method, part, prepare, row) => ({
    route: `${method} /responses/:id/${part}`,
    async example(scene) {
        await scene.author.act(scene.response, "accept");
        const body = await prepare(scene);
        return { ...theResponse(scene), ...(body && { body }) };
    },
    outcomes: ["PUT", "PATCH"].includes(method) ? unlessSuspended(PARTIES_ONLY) : PARTIES_ONLY,
    ...row,
});

const meeting = ({ server }) => meetingIn(server);
const values = () => VALUES;

const proposed = (part, termsOf) => async (scene) =>
    confirming((await scene.author.put(partOf(scene, part), termsOf(scene)))[part]);

async function arranged(scene) {
    await agree(scene, "handover", meeting(scene));
}

// Scenes share one clock, so it is the handover that moves.
async function missed(scene) {
    const { db, clock } = scene.server;
    await arranged(scene);
    await db.Handover.update(
        { startsAt: earlier(clock.now(), HOUR) },
        { where: { responseId: scene.response.id } },
    );
}

const aYear = () => ({ query: { year: 2027 } });
const theAuthor = ({ author }) => ({ params: { id: author.id } });

export default [
    onceAccepted("GET", "exchange", arranged),
    onceAccepted("PUT", "handover", meeting),
    onceAccepted("PATCH", "handover", proposed("handover", meeting)),
    onceAccepted("DELETE", "handover", arranged),
    onceAccepted("GET", "handover.ics", arranged),
    onceAccepted("POST", "no-show", missed, { by: "author" }),
    onceAccepted("PUT", "valuation", values),
    onceAccepted("PATCH", "valuation", proposed("valuation", values)),
    onceAccepted("PUT", "reference", async (scene) => {
        await complete(scene);
        return { wouldDealAgain: true, sentence: "On time and friendly." };
    }),
    { route: "GET /members/me/waiting", outcomes: ANY_MEMBER },
    { route: "GET /members/me/handovers", outcomes: ANY_MEMBER },
    { route: "GET /members/me/exchanges", example: aYear, outcomes: ANY_MEMBER },
    { route: "GET /members/me/exchanges/summary", outcomes: ANY_MEMBER },
    { route: "GET /members/me/exchanges.csv", example: aYear, outcomes: ANY_MEMBER },
    { route: "GET /members/:id/track-record", example: theAuthor, outcomes: UNLESS_BLOCKED },
    {
        route: "GET /members/:id/references",
        example: (scene) => ({ ...theAuthor(scene), ...firstPage() }),
        outcomes: UNLESS_BLOCKED,
    },
    {
        route: "POST /posts/:id/remainder",
        by: "author",
        async example({ author, stranger }) {
            const { response } = await dealBetween(author, stranger, itemPost());
            return { params: { id: response.postId }, body: { quantity: "2 chairs" } };
        },
        outcomes: unlessSuspended(AUTHOR_ONLY),
    },
];
