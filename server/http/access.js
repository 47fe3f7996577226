import { whyNotModerate } from "@goodturn/rules/moderation";
import { refusal, whyNotContribute } from "@goodturn/rules/refusals";
import { authenticate } from "../actions/accounts/sessions.js";
import { refuseIf } from "../errors.js";

export const bearerTokenOf = ({ headers }) => /^Bearer (\S+)$/i.exec(headers.authorization ?? "")?.[1];

export const whyNoProfile = (member) =>
    member ? null : refusal("profile_required", "Set up your profile first.");

const signedIn = (whyNot) => async (context, request) => {
    const caller = await authenticate(context, bearerTokenOf(request));
    refuseIf(whyNot(caller.member));
    return caller;
};

/** Each route names one of these. A guard returns `{session, member}`, or refuses. */
export const GUARDS = {
    anyone: () => ({}),
    session: signedIn(() => null),
    member: signedIn(whyNoProfile),
    contributor: signedIn((member) => whyNoProfile(member) ?? whyNotContribute(member)),
    moderator: signedIn((member) => whyNoProfile(member) ?? whyNotModerate(member)),
};
