import { refusal, STATUS_BY_CODE } from "@goodturn/rules/refusals";
import { isOutage } from "../db/outage.js";
import { invalid, Refusal } from "../errors.js";

const TOO_LARGE = refusal("too_large", "That is too much to send at once.");
const UNAVAILABLE = refusal("unavailable", "Goodturn is unavailable just now. Please try again in a moment.");
const SERVER_ERROR = refusal("server_error", "Something went wrong on our side. Please try again.");

function asRefusal(error) {
    if (error instanceof Refusal) return error;
    // Express and its body parser mark what they could not read with a 4xx status.
    if (error.status === 413) return new Refusal(TOO_LARGE);
    if (error.status < 500) return invalid({}, "We couldn't read that request.");
    return new Refusal(isOutage(error) ? UNAVAILABLE : SERVER_ERROR);
}

/** What the caller is told about an error. The details of our own faults go only to the log. */
export function explainFailure({ log }, error) {
    const failure = asRefusal(error);
    if (STATUS_BY_CODE[failure.code] >= 500) log.error({ err: error }, "A request failed");
    return failure;
}

export const replyToFailure = (context) => (error, _request, response, _next) => {
    const failure = explainFailure(context, error);
    if (response.headersSent) return response.destroy();
    if (failure.details.retryAfter) response.set("Retry-After", failure.details.retryAfter);
    response.status(STATUS_BY_CODE[failure.code]).json({ error: failure });
};
