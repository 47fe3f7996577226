import { setRole } from "../../server/actions/members/roles.js";
import { join, newStreet } from "./members.js";

export const block = (member, other) => member.post("/blocks", { memberId: other.id });

export const reportOn = (targetType, { id }, fields) => ({
    targetType,
    targetId: id,
    reason: "spam",
    ...fields,
});

export const reportPost = (member, post, fields) => member.post("/reports", reportOn("post", post, fields));

export const reportMember = (member, other, fields) =>
    member.post("/reports", reportOn("member", other, fields));

export const joinAsModerator = async (server, fields) =>
    appoint(server, await join(server, { ...newStreet(), ...fields }));

/** Makes a member a moderator, and adds the things that moderators do. */
export async function appoint(server, moderator) {
    await setRole(server.context, moderator.email, "moderator");
    const decide = ({ id }, action, reason) =>
        moderator.patch(`/moderation/reports/${id}`, { action, reason });

    return {
        ...moderator,
        decide,
        caseOn: async ({ id }) =>
            (await moderator.getAll("/moderation/reports")).find(({ targetId }) => targetId === id),
        hide: async (post, reason) => decide(await reportPost(moderator, post), "hide", reason),
        suspend: async (member, reason) => decide(await reportMember(moderator, member), "suspend", reason),
    };
}
