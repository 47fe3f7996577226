import { randomUUID } from "node:crypto";
import { firstPage, theResponse } from "../examples.js";
import { ANY_MEMBER, PARTIES_ONLY, unlessSuspended } from "../outcomes.js";

export default [
    { route: "GET /conversations", example: firstPage, outcomes: ANY_MEMBER },
    { route: "GET /conversations/unread", outcomes: ANY_MEMBER },
    { route: "GET /conversations/:id", example: theResponse, outcomes: PARTIES_ONLY },
    {
        route: "GET /conversations/:id/messages",
        example: (scene) => ({ ...theResponse(scene), query: { after: 0, limit: 100 } }),
        outcomes: PARTIES_ONLY,
    },
    {
        route: "POST /conversations/:id/read",
        example: (scene) => ({ ...theResponse(scene), body: { seq: 1 } }),
        outcomes: PARTIES_ONLY,
    },
    { frame: "ping", outcomes: ANY_MEMBER },
    {
        frame: "message",
        example: ({ response }) => ({
            id: randomUUID(),
            conversationId: response.id,
            kind: "text",
            body: "Hello",
        }),
        outcomes: unlessSuspended(PARTIES_ONLY),
    },
];
