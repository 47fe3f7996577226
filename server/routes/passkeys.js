import { pageQuerySchema } from "@goodturn/rules/fields";
import { newPasskeySchema, passkeyProofSchema } from "@goodturn/rules/passkeys";
import { SIGN_IN_STEPS_PER_NETWORK } from "@goodturn/rules/rateLimits";
import { addPasskey, listPasskeys, removePasskey, startAddingPasskey } from "../actions/passkeys/manage.js";
import { signInByPasskey, startPasskeySignIn } from "../actions/passkeys/signIn.js";
import { androidAssociation, appleAssociation } from "../presenters/appAssociation.js";

export const passkeyRoutes = [
    {
        method: "POST",
        path: "/auth/passkey/options",
        access: "anyone",
        networkLimit: SIGN_IN_STEPS_PER_NETWORK,
        handle: startPasskeySignIn,
    },
    {
        method: "POST",
        path: "/auth/passkey/verify",
        access: "anyone",
        networkLimit: SIGN_IN_STEPS_PER_NETWORK,
        body: passkeyProofSchema,
        handle: (context, { body }) => signInByPasskey(context, body),
    },
    {
        method: "POST",
        path: "/passkeys/options",
        access: "member",
        handle: (context, { member }) => startAddingPasskey(context, member),
    },
    {
        method: "POST",
        path: "/passkeys",
        access: "member",
        status: 201,
        body: newPasskeySchema,
        handle: (context, { member, body, attempt }) => addPasskey(context, member, body, attempt),
    },
    {
        method: "GET",
        path: "/passkeys",
        access: "member",
        query: pageQuerySchema,
        handle: (context, { member, query }) => listPasskeys(context, member, query),
    },
    {
        method: "DELETE",
        path: "/passkeys/:id",
        access: "member",
        handle: (context, { member, params }) => removePasskey(context, member, params.id),
    },
    {
        method: "GET",
        path: "/.well-known/apple-app-site-association",
        access: "anyone",
        handle: ({ settings }) => appleAssociation(settings),
    },
    {
        method: "GET",
        path: "/.well-known/assetlinks.json",
        access: "anyone",
        handle: ({ settings }) => androidAssociation(settings),
    },
];
