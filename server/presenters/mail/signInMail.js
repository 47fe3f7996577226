import { CODE_LIFETIME } from "@goodturn/rules/signIn";
import { MINUTE } from "@goodturn/rules/time";

export const signInMail = (code) => ({
    subject: `${code} is your Goodturn code`,
    text: [
        `Your Goodturn code is ${code}.`,
        `It works once, for the next ${CODE_LIFETIME / MINUTE} minutes. Never share it with anyone.`,
        "If you didn't ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
});
