import { dealAndRefer } from "../../exchanges.js";
import { reportOn, reportPost } from "../../moderation.js";
import { firstPage } from "../examples.js";
import { ANY_MEMBER, MODERATORS_ONLY, UNLESS_BLOCKED } from "../outcomes.js";

const moderating = (route, example) => ({ route, by: "moderator", example, outcomes: MODERATORS_ONLY });

const listedAfter = (step) => (scene) => step(scene).then(firstPage);

const report = ({ responder, post }) => reportPost(responder, post);
const hide = ({ moderator, post }) => moderator.hide(post);
const suspend = ({ moderator, author }) => moderator.suspend(author);

async function hideReference({ moderator, author, stranger }) {
    const reference = await dealAndRefer(stranger, author, false, "A crook.");
    return moderator.decide(await moderator.post("/reports", reportOn("reference", reference)), "hide");
}

export default [
    { route: "GET /blocks", example: firstPage, outcomes: ANY_MEMBER },
    {
        route: "POST /blocks",
        example: ({ author }) => ({ body: { memberId: author.id } }),
        outcomes: ANY_MEMBER,
    },
    {
        route: "DELETE /blocks/:memberId",
        example: ({ author }) => ({ params: { memberId: author.id } }),
        outcomes: ANY_MEMBER,
    },
    {
        route: "POST /reports",
        example: ({ post }) => ({ body: reportOn("post", post, { note: "Posted every day" }) }),
        outcomes: UNLESS_BLOCKED,
    },
    {
        route: "POST /reports",
        example: ({ author, message }) => ({
            body: reportOn("member", author, { messageIds: [message.id] }),
        }),
        outcomes: { ...ANY_MEMBER, stranger: "invalid", moderator: "invalid" },
    },
    moderating("GET /moderation/reports", listedAfter(report)),
    moderating("PATCH /moderation/reports/:id", async (scene) => ({
        params: { id: (await report(scene)).id },
        body: { action: "suspend", reason: "Repeated spam" },
    })),
    moderating("GET /moderation/hidden-posts", listedAfter(hide)),
    moderating("DELETE /moderation/hidden-posts/:postId", async (scene) => ({
        params: { postId: (await hide(scene)).targetId },
    })),
    moderating("GET /moderation/hidden-references", listedAfter(hideReference)),
    moderating("DELETE /moderation/hidden-references/:referenceId", async (scene) => ({
        params: { referenceId: (await hideReference(scene)).targetId },
    })),
    moderating("GET /moderation/suspensions", listedAfter(suspend)),
    moderating("PUT /moderation/suspensions/:memberId", ({ stranger }) => ({
        params: { memberId: stranger.id },
        body: { reason: "Repeated spam" },
    })),
    moderating("DELETE /moderation/suspensions/:memberId", async (scene) => ({
        params: { memberId: (await suspend(scene)).targetId },
    })),
    moderating("GET /moderation/log", listedAfter(hide)),
];
