import { publicPlace } from "@goodturn/rules/postPlace";
import { notFound } from "../../errors.js";
import { presentSelf, truePlaceOf } from "../../presenters/members.js";
import { lockStayingAccount } from "../accounts/lockAccount.js";
import { deletionCheckPath } from "../deletion/check.js";
import { restoreRestrictions } from "../deletion/restrictions.js";
import { MEMBER_READING, readingOf } from "../readings.js";
import { claimPhotos } from "../photos/attach.js";
import { withAreaLabel } from "../places/withAreaLabel.js";
import { directoryChoiceAfter } from "../search/directory.js";
import { lockMembers } from "./lockMember.js";

export async function readProfile(context, member) {
    const { db, settings } = context;
    if (!member) throw notFound("profile");
    const [{ email }, blocks] = await Promise.all([
        db.Account.findByPk(member.id),
        db.Block.findAll({ where: { blockerId: member.id }, attributes: ["blockedId"] }),
    ]);
    return presentSelf(member, {
        email,
        blockedIds: blocks.map(({ blockedId }) => blockedId),
        contactEmail: settings.CONTACT_EMAIL,
        deletionCheckPath: deletionCheckPath(context, member.id),
    });
}

async function blurEarlierPosts(context, authorId, transaction) {
    const exactPosts = await context.db.Post.findAll({
        where: { authorId, atHome: false },
        order: ["id"],
        transaction,
    });
    for (const post of exactPosts) {
        const standIn = publicPlace({ lat: post.lat, lng: post.lng, atHome: true });
        await post.update(await withAreaLabel(context, standIn, transaction), { transaction });
    }
}

/** Creates or updates the member. Fields that are left out keep their values. */
export async function saveProfile(context, { accountId: id }, changes) {
    const { db, clock, events } = context;
    const saved = await db.transaction(async (transaction) => {
        // Two first saves have no member row to queue on, so they queue on the account's.
        await lockStayingAccount(context, id, transaction);
        const [known] = await lockMembers(context, [id], transaction);
        const member = known ?? db.Member.build({ id, createdAt: clock.now() });

        const { lat, lng, atHome, notifyPrefs, acceptsRules, inDirectory, ...fields } = {
            ...truePlaceOf(member),
            ...changes,
        };
        member.set({
            ...fields,
            ...(await withAreaLabel(context, publicPlace({ lat, lng, atHome }), transaction)),
            trueLat: lat,
            trueLng: lng,
            notifyPrefs: { ...member.notifyPrefs, ...notifyPrefs },
            directoryChoice: directoryChoiceAfter(member, { inDirectory, atHome }),
        });
        if (acceptsRules) member.rulesAcceptedAt ??= clock.now();
        member.set(readingOf(MEMBER_READING, member));
        if (member.photoUrl && member.changed("photoUrl")) {
            await claimPhotos(context, id, { field: "photoUrl", urls: [member.photoUrl] }, transaction);
        }
        const isNewHome = atHome && ["atHome", "trueLat", "trueLng"].some((field) => member.changed(field));
        if (isNewHome) await blurEarlierPosts(context, id, transaction);

        events.send([id], { type: "member" }, transaction);
        const { isNewRecord } = member;
        await member.save({ transaction });
        if (isNewRecord) await restoreRestrictions(context, member, transaction);
        return member;
    });
    return readProfile(context, saved);
}
