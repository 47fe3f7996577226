import * as z from "zod";
import { text } from "./fields.js";
import { rateLimit } from "./rateLimits.js";
import { wrongState } from "./refusals.js";
import { HOUR, MINUTE } from "./time.js";

export const MAX_PASSKEYS = 10;
export const CHALLENGE_LIFETIME = 5 * MINUTE;

const UNREADABLE = "We couldn't read that passkey.";

const bytes = z.string(UNREADABLE).regex(/^[\w-]{1,2000}$/);

const credentialWith = (response) =>
    z.object({
        id: bytes,
        rawId: bytes,
        type: z.literal("public-key", UNREADABLE),
        response: z.object(response, UNREADABLE),
    });

export const newPasskeySchema = credentialWith({ clientDataJSON: bytes, attestationObject: bytes }).extend({
    name: text({ min: 1, max: 60 }).default("Passkey"),
});

export const passkeyProofSchema = credentialWith({
    clientDataJSON: bytes,
    authenticatorData: bytes,
    signature: bytes,
});

export const whyNotAddPasskey = (count) =>
    count < MAX_PASSKEYS ? null : wrongState(`You can keep ${MAX_PASSKEYS} passkeys. Remove one first.`);

export const PASSKEY_TRIES_AN_HOUR = rateLimit(
    "passkey-tries",
    30,
    HOUR,
    "That is too many tries at adding a passkey.",
);
