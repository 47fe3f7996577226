import { EVERYTHING } from "../utils/paths";
import { FEED } from "./feed";

const OWN_EXCHANGES = ["/members/me/waiting", "/members/me/handovers", "/members/me/exchanges"];

const dealsOf = (postId) => [
    `/posts/${postId}`,
    "/responses",
    "/conversations",
    "/members/me/posts",
    "/members/me/responses",
    ...OWN_EXCHANGES,
    "/members/me/matches",
    "/map",
    FEED,
];

/** For each type of socket frame, the paths that it makes stale. A path stands for all beneath it too. */
export const STALE_PATHS = {
    unread: () => ["/conversations/unread"],
    response: ({ postId }) => dealsOf(postId),
    post: ({ id }) => dealsOf(id),
    match: ({ postId }) => [`/posts/${postId}/matches`, "/members/me/matches"],
    ring: () => ["/rings", "/posts", "/members/me/matches"],
    exchange: ({ id }) => [`/responses/${id}`, ...OWN_EXCHANGES],
    notice: () => ["/notices", "/moderation"],
    member: () => EVERYTHING,
};
