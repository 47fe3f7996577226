/**
 * Why something may not be done: a code for programs and a message fit to show a member.
 * Each `whyNot…` rule returns one or null, so the same rule disables a button and refuses a request.
 */
export const refusal = (code, message) => ({ code, message });

/** Every code, with the HTTP status that carries it. */
export const STATUS_BY_CODE = {
    invalid: 400,
    wrong_code: 400,
    signed_out: 401,
    own_post: 403,
    already_responded: 403,
    accept_limit: 403,
    suspended: 403,
    not_allowed: 403,
    profile_required: 403,
    account_deleting: 403,
    not_found: 404,
    wrong_state: 409,
    confirmation_required: 409,
    too_large: 413,
    unsupported_image: 415,
    rate_limited: 429,
    server_error: 500,
    unavailable: 503,
};

export const wrongState = (message) => refusal("wrong_state", message);
export const notAllowed = (message) => refusal("not_allowed", message);

export function whyNotContribute(member) {
    if (member.status !== "suspended") return null;
    return refusal("suspended", "Your account is suspended, so you can't post, respond or send messages.");
}
