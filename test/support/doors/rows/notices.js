import { unsubscribeUrl } from "../../../../server/actions/notices/unsubscribe.js";
import { firstPage } from "../examples.js";
import { ANY_MEMBER, ANYONE } from "../outcomes.js";

function unsubscribeLink({ server, responder }) {
    const link = { memberId: responder.id, toggle: "responses" };
    return { params: { ...link, signature: unsubscribeUrl(server.context, link).split("/").at(-1) } };
}

export default [
    { route: "GET /notices", by: "author", example: firstPage, outcomes: ANY_MEMBER },
    { route: "GET /notices/unread", by: "author", outcomes: ANY_MEMBER },
    {
        route: "POST /notices/read",
        by: "author",
        example: async ({ author }) => ({ body: { newestId: (await author.getAll("/notices"))[0].id } }),
        outcomes: { ...ANY_MEMBER, stranger: "not_found", moderator: "not_found" },
    },
    { route: "GET /unsubscribe/:memberId/:toggle/:signature", example: unsubscribeLink, outcomes: ANYONE },
    { route: "POST /unsubscribe/:memberId/:toggle/:signature", example: unsubscribeLink, outcomes: ANYONE },
    { route: "GET /open{/*screen}", example: () => ({ params: { screen: "chats" } }), outcomes: ANYONE },
    { route: "GET /fonts/:weight", example: () => ({ params: { weight: "700" } }), outcomes: ANYONE },
];
