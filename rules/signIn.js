import * as z from "zod";
import { MINUTE } from "./time.js";

export const CODE_DIGITS = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const MAX_WRONG_TRIES = 5;

/** The code with which the server closes the sockets of a session that has ended. */
export const SESSION_ENDED = 4401;

const EMAIL_MESSAGE = "Enter an e-mail address, like name@example.com.";
const CODE_MESSAGE = `Enter the ${CODE_DIGITS}-digit code from the e-mail.`;

export const emailAddress = z
    .string(EMAIL_MESSAGE)
    .trim()
    .toLowerCase()
    .max(254)
    .pipe(z.email(EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailAddress });

export const codeCheckSchema = codeRequestSchema.extend({
    code: z
        .string(CODE_MESSAGE)
        .trim()
        .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`)),
});

export const revocationSchema = z.object({
    tokenDigest: z.hash("sha256", { error: "Give the token's SHA-256, in hexadecimal." }),
});
