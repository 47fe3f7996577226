import { pick } from "@goodturn/rules/pick";
import { Op } from "sequelize";
import { signedOut } from "../../errors.js";
import { redeemCode } from "../accounts/codes.js";
import { lockAccount } from "../accounts/lockAccount.js";
import { signOutEverywhere } from "../accounts/sessions.js";
import { changeStatus } from "../members/changeStatus.js";
import { lockMembers } from "../members/lockMember.js";
import { endLiveResponses } from "../responses/endLiveResponses.js";
import { lapseRingsOfMember } from "../rings/follow.js";

async function tellChatPartners({ db, events }, id, transaction) {
    const chats = await db.Conversation.findAll({
        where: { [Op.or]: { authorId: id, responderId: id } },
        attributes: ["authorId", "responderId"],
        transaction,
    });
    const partners = chats.flatMap(
        ({ authorId, responderId }) => (authorId === id ? responderId : authorId) ?? [],
    );
    if (partners.length > 0) events.send([...new Set(partners)], { type: "member" }, transaction);
}

async function withdrawMember(context, member, transaction) {
    // First: the status cascades to their posts and holds those, so no new response can follow.
    await changeStatus(context, member, { status: "deleting" }, transaction);
    await endLiveResponses(context, member, {}, transaction);
    await lapseRingsOfMember(context, member.id, transaction);
    await tellChatPartners(context, member.id, transaction);
}

/** Takes the member out of sight at once, and leaves the erasing to the purge. A repeat returns the first request. */
export const requestDeletion = (context, memberId) =>
    context.db.transaction(async (transaction) => {
        const { db, clock } = context;
        if (!(await lockAccount(context, memberId, transaction))) throw signedOut();
        const request =
            (await db.DeletionRequest.findOne({ where: { memberId }, transaction })) ??
            (await db.DeletionRequest.create({ memberId, requestedAt: clock.now() }, { transaction }));

        const [member] = await lockMembers(context, [memberId], transaction);
        if (member) await withdrawMember(context, member, transaction);
        await signOutEverywhere(context, memberId, transaction);
        return pick(request, ["id", "memberId", "requestedAt", "state"]);
    });

/** For someone without the app. Returns null if the address has no account. */
export async function requestDeletionByCode(context, { email, code }) {
    await redeemCode(context, { email, code });
    const account = await context.db.Account.findOne({ where: { email } });
    return account && requestDeletion(context, account.id);
}
