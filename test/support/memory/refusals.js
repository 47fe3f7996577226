import { messagesByField } from "@goodturn/rules/fields";
import { ApiError } from "../../../utils/apiError";

const STATUSES = {
    invalid: 400,
    wrong_code: 400,
    signed_out: 401,
    not_found: 404,
    wrong_state: 409,
    confirmation_required: 409,
    too_large: 413,
    unsupported_image: 415,
    rate_limited: 429,
    unavailable: 503,
    unreachable: 0,
};

/** The error that the real API gives for a code. Throw it from a route, or pass it to `server.reply`. */
export const apiError = (code, message = `Refused: ${code}.`, details) =>
    new ApiError(STATUSES[code] ?? 403, { code, message, ...details });

export function refuseIf(refusal) {
    if (refusal) throw apiError(refusal.code, refusal.message);
}

export function found(record) {
    if (!record) throw apiError("not_found", "We couldn't find that.");
    return record;
}

export function parse(schema, input) {
    const { data, error } = schema.safeParse(input ?? {});
    if (error) throw apiError("invalid", "Check what you entered.", { fields: messagesByField(error) });
    return data;
}
