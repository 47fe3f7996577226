import { SIGN_IN_STEPS_PER_NETWORK } from "@goodturn/rules/rateLimits";
import { codeCheckSchema, codeRequestSchema, revocationSchema } from "@goodturn/rules/signIn";
import { sendCode } from "../actions/accounts/codes.js";
import { revokeSession, signOut } from "../actions/accounts/sessions.js";
import { signInByEmail } from "../actions/accounts/signInByEmail.js";

export const authRoutes = [
    {
        method: "POST",
        path: "/auth/email/start",
        access: "anyone",
        networkLimit: SIGN_IN_STEPS_PER_NETWORK,
        body: codeRequestSchema,
        handle: (context, { body }) => sendCode(context, body),
    },
    {
        method: "POST",
        path: "/auth/email/verify",
        access: "anyone",
        networkLimit: SIGN_IN_STEPS_PER_NETWORK,
        body: codeCheckSchema,
        handle: (context, { body }) => signInByEmail(context, body),
    },
    {
        method: "POST",
        path: "/auth/sign-out",
        access: "session",
        handle: (context, { session }) => signOut(context, session),
    },
    {
        method: "POST",
        path: "/auth/revoke",
        access: "anyone",
        body: revocationSchema,
        handle: (context, { body }) => revokeSession(context, body),
    },
];
