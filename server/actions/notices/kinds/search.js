import { onPost, postMail } from "./neighbourhood.js";

export const searchKinds = {
    search_hit: {
        symbol: "search",
        toggle: "savedSearches",
        describe: onPost((name) => `${name} posted something you searched for`),
        mail: postMail("New for your saved search", "See the post"),
    },
    invited: {
        symbol: "invitation",
        toggle: "invitations",
        needsToggle: true,
        describe: onPost((name) => `${name} invited you to their post`),
        mail: postMail("A neighbour invited you", "See the post"),
    },
};
