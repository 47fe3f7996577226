import { messagesByField } from "@goodturn/rules/fields";

/** An expected refusal, which the caller is shown. Any other error is a fault, which they are not. */
export class Refusal extends Error {
    constructor({ code, message, ...details }, options) {
        super(message, options);
        this.code = code;
        this.details = details;
    }

    toJSON() {
        return { code: this.code, message: this.message, fields: {}, ...this.details };
    }
}

/** Throws the answer of a `whyNot…` rule, if it has one. */
export function refuseIf(reason) {
    if (reason) throw new Refusal(reason);
}

export const notFound = (thing) =>
    new Refusal({ code: "not_found", message: `We couldn't find that ${thing}.` });

export const signedOut = () => new Refusal({ code: "signed_out", message: "Please sign in again." });

export const invalid = (fields, message = "Some details need another look.") =>
    new Refusal({ code: "invalid", message, fields });

export function parseInput(schema, input) {
    const { success, data, error } = schema.safeParse(input);
    if (!success) throw invalid(messagesByField(error));
    return data;
}
