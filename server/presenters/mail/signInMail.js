import { CODE_LIFETIME } from "@goodturn/rules/signIn";
import { MINUTE } from "@goodturn/rules/time";
import { composeMail } from "./composeMail.js";

export const signInMail = (code) =>
    composeMail({
        subject: `${code} is your Goodturn code`,
        label: "Confirm it's you",
        heading: "Your Goodturn code",
        code,
        paragraphs: [
            `It works once, for the next ${CODE_LIFETIME / MINUTE} minutes. Never share it with anyone.`,
        ],
        footnote: "If you didn't ask for it, you can ignore this e-mail.",
    });
