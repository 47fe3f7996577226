import { addPasskey, createAuthenticator } from "../../authenticator.js";
import { latestCode, newAddress } from "../../members.js";
import { firstPage } from "../examples.js";
import { ANY_MEMBER, ANY_SESSION, ANYONE } from "../outcomes.js";

const form = (fields) => ({
    rawBody: String(new URLSearchParams(fields)),
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
});

export default [
    { route: "POST /auth/passkey/options", outcomes: ANYONE },
    {
        route: "POST /auth/passkey/verify",
        example: async ({ server, stranger }) => ({
            body: await (await addPasskey(server, stranger)).prove(),
        }),
        outcomes: ANYONE,
    },
    { route: "POST /passkeys/options", outcomes: ANY_MEMBER },
    {
        route: "POST /passkeys",
        example: async ({ responder }) => ({
            body: {
                ...createAuthenticator().create(await responder.post("/passkeys/options")),
                name: "iPhone",
            },
        }),
        outcomes: { ...ANY_MEMBER, stranger: "invalid", moderator: "invalid" },
    },
    { route: "GET /passkeys", example: firstPage, outcomes: ANY_MEMBER },
    {
        route: "DELETE /passkeys/:id",
        example: async ({ server, responder }) => ({
            params: { id: (await addPasskey(server, responder)).id },
        }),
        outcomes: { ...ANY_MEMBER, stranger: "not_found", moderator: "not_found" },
    },
    { route: "GET /.well-known/apple-app-site-association", outcomes: ANYONE },
    { route: "GET /.well-known/assetlinks.json", outcomes: ANYONE },
    { route: "POST /auth/sign-out-everywhere", outcomes: ANY_SESSION },
    { route: "GET /members/me/export", outcomes: ANY_MEMBER },
    { route: "GET /members/me/export.zip", outcomes: ANY_MEMBER },
    { route: "POST /deletion-requests", outcomes: ANY_SESSION },
    {
        route: "GET /deletion-checks/:memberId/:signature",
        async example({ responder }) {
            const [memberId, signature] = (await responder.get("/members/me")).deletionCheckPath
                .split("/")
                .slice(-2);
            return { params: { memberId, signature } };
        },
        outcomes: ANYONE,
    },
    { route: "GET /privacy", outcomes: ANYONE },
    { route: "GET /community-rules", outcomes: ANYONE },
    { route: "GET /contact", outcomes: ANYONE },
    { route: "GET /delete-account", outcomes: ANYONE },
    { route: "POST /delete-account", example: () => form({ email: newAddress() }), outcomes: ANYONE },
    {
        route: "POST /delete-account/confirm",
        async example({ server, visitor, stranger: { email } }) {
            await visitor.post("/auth/email/start", { email });
            return form({ email, code: latestCode(server, email) });
        },
        outcomes: ANYONE,
    },
];
