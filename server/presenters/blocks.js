import { DELETED_MEMBER } from "@goodturn/rules/messages";
import { pick } from "@goodturn/rules/pick";
import { hasLeft } from "./members.js";

const LEAVER_NAMES = { businessName: DELETED_MEMBER, displayName: "" };

/** Only enough to recognise the member: the block hides the rest of their card. */
export const presentBlock = (block, blocked) => ({
    ...pick(block, ["id", "createdAt"]),
    memberId: block.blockedId,
    ...(hasLeft(blocked) ? LEAVER_NAMES : pick(blocked, Object.keys(LEAVER_NAMES))),
});
