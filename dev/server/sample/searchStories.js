import { savedSearchSchema } from "@goodturn/rules/search";
import { saveProfile } from "../../../server/actions/members/profile.js";
import { invite } from "../../../server/actions/search/invitations.js";
import { saveSearch } from "../../../server/actions/search/savedSearches.js";
import { item } from "./script.js";

const savesSearch = (context, { member }, _story, search) =>
    saveSearch(context, member, savedSearchSchema.parse(search));

const joinsDirectory = (context, { session }) => saveProfile(context, session, { inDirectory: true });

const invites = (context, { member }, story, name) =>
    invite(context, member, story.post.id, { memberId: story.cast[name].member.id });

// prettier-ignore
export const SEARCH_STORIES = [
    [["30d", "priya", joinsDirectory]],
    [["12d", "maya", savesSearch, { q: "window cleaner" }]],
    [
        ["9d", "maya", savesSearch, { q: "chalkboard", type: "share" }],
        ["5h", "callum", "publishes", item({
            title: "Two pavement chalkboards",
            description: "Left over from a job that shrank. Freshly blacked, with new hinges.",
            quantity: "2",
        })],
        ["4h", "callum", invites, "arthur"],
    ],
];
