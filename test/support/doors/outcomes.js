// What each kind of caller gets for a row's example: "ok", or the code of the refusal.
//   visitor    has no session
//   newcomer   has a session but no profile
//   stranger   is a neighbour with no part in the scene, and is no moderator
//   moderator  has no part in it either
//   blocked, suspended and deleting are the rightful caller, in that condition

export const ANYONE = {
    visitor: "ok",
    newcomer: "ok",
    stranger: "ok",
    moderator: "ok",
    blocked: "ok",
    suspended: "ok",
    deleting: "ok",
};

export const ANY_SESSION = { ...ANYONE, visitor: "signed_out", deleting: "signed_out" };

export const ANY_MEMBER = { ...ANY_SESSION, newcomer: "profile_required" };

export const UNLESS_BLOCKED = { ...ANY_MEMBER, blocked: "not_found" };

export const PARTIES_ONLY = { ...UNLESS_BLOCKED, stranger: "not_found", moderator: "not_found" };

export const AUTHOR_ONLY = { ...ANY_MEMBER, stranger: "not_allowed", moderator: "not_allowed" };

export const MODERATORS_ONLY = { ...ANY_MEMBER, stranger: "not_allowed", suspended: "suspended" };

export const unlessSuspended = (outcomes) => ({ ...outcomes, suspended: "suspended" });
