import { presentInvitation } from "../../presenters/search.js";
import { rowsOf } from "./readers.js";

const ownedBy = (memberId) => ({ memberId });

export const savedSearches = rowsOf("savedSearches", "SavedSearch", ownedBy, ["createdAt", "q", "type"]);

const received = rowsOf("invitationsReceived", "Invitation", ownedBy, ["createdAt", "postId"]);

export async function invitations(context, member) {
    const sent = await context.db.Invitation.findAll({
        include: { association: "post", where: { authorId: member.id }, attributes: [] },
        order: ["createdAt"],
    });
    return { ...(await received(context, member)), invitationsSent: sent.map(presentInvitation) };
}
