import { SECOND } from "@goodturn/rules/time";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

const describeWait = (seconds) => formatDistanceStrict(0, seconds * SECOND, { roundingMethod: "ceil" });

/** A failed request: a `code` for programs, and a `message` fit to show a member. */
export class ApiError extends Error {
    constructor(status, { code, message, fields = {}, ...details }) {
        super(details.retryAfter ? `${message} Try again in ${describeWait(details.retryAfter)}.` : message);
        Object.assign(this, details, { name: "ApiError", status, code, fields });
    }

    /** The server gave no verdict, so the same request may yet succeed, or may have already. */
    get isTemporary() {
        return this.status === 0 || this.status === 429 || this.status >= 500;
    }

    /** The record is absent, or no longer this member's to see. */
    get isGone() {
        return this.status === 403 || this.status === 404;
    }
}

export const unreachable = () =>
    new ApiError(0, {
        code: "unreachable",
        message: "We couldn't reach Goodturn. Check your connection and try again.",
    });

export const signedOut = () => new ApiError(401, { code: "signed_out", message: "You were signed out." });

/** Any failure as an `ApiError`, so that no screen shows a programmer's message. */
export const asApiError = (cause) =>
    cause instanceof ApiError
        ? cause
        : new ApiError(0, { code: "unexpected", message: "Something went wrong. Try again.", cause });

/** For a `catch`, where it is no failure that the record is absent. */
export function nullIfAbsent(error) {
    if (error.status === 404) return null;
    throw error;
}
