import { SIGN_IN_STEPS_PER_NETWORK } from "@goodturn/rules/rateLimits";
import { codeCheckSchema, codeRequestSchema } from "@goodturn/rules/signIn";
import { sendCode } from "../actions/accounts/codes.js";
import { signOut } from "../actions/accounts/sessions.js";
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
];
