import { messagesByField } from "@goodturn/rules/fields";
import { STATUS_BY_CODE } from "@goodturn/rules/refusals";
import { ApiError } from "../../../utils/apiError";

const STATUSES = { ...STATUS_BY_CODE, unreachable: 0 };

/** The error that the real API gives for a code. Throw it from a route, or pass it to `server.reply`. */
export const apiError = (code, message = `Refused: ${code}.`, details) =>
    new ApiError(STATUSES[code], { code, message, ...details });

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
