import { pick } from "@goodturn/rules/pick";

export const presentSavedSearch = (search) => pick(search, ["id", "q", "type", "createdAt"]);

export const presentInvitation = (invitation) => pick(invitation, ["id", "postId", "memberId", "createdAt"]);
