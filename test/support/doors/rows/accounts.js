import { hash } from "node:crypto";
import { latestCode, newAddress, profileOf } from "../../members.js";
import { ANY_MEMBER, ANY_SESSION, ANYONE, UNLESS_BLOCKED } from "../outcomes.js";

export default [
    { route: "GET /health", outcomes: ANYONE },
    { route: "POST /auth/email/start", example: () => ({ body: { email: newAddress() } }), outcomes: ANYONE },
    {
        route: "POST /auth/email/verify",
        async example({ server, visitor }) {
            const email = newAddress();
            await visitor.post("/auth/email/start", { email });
            return { body: { email, code: latestCode(server, email) } };
        },
        outcomes: ANYONE,
    },
    { route: "POST /auth/sign-out", outcomes: ANY_SESSION },
    {
        route: "POST /auth/revoke",
        example: ({ author }) => ({ body: { tokenDigest: hash("sha256", author.token) } }),
        outcomes: ANYONE,
    },
    { route: "GET /members/me", outcomes: { ...ANY_SESSION, newcomer: "not_found" } },
    {
        route: "PUT /members/me",
        example: () => ({
            body: profileOf({ radiusKm: 5, timeZone: "Europe/London", notifyPrefs: { messages: false } }),
        }),
        outcomes: ANY_SESSION,
    },
    {
        route: "PATCH /members/me",
        example: () => ({ body: { displayName: "Samira", radiusKm: 5, notifyPrefs: { messages: false } } }),
        outcomes: ANY_MEMBER,
    },
    {
        route: "GET /members/:id",
        example: ({ author }) => ({ params: { id: author.id } }),
        outcomes: UNLESS_BLOCKED,
    },
];
