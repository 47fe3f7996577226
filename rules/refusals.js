/**
 * Why something may not be done: a code for programs and a message fit to show a member.
 * Each `whyNot…` rule returns one or null, so the same rule disables a button and refuses a request.
 */
export const refusal = (code, message) => ({ code, message });

export const wrongState = (message) => refusal("wrong_state", message);
export const notAllowed = (message) => refusal("not_allowed", message);

export function whyNotContribute(member) {
    if (member.status !== "suspended") return null;
    return refusal("suspended", "Your account is suspended, so you can't post, respond or send messages.");
}
