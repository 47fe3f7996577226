import { referencesCloseAt, whyNotWriteReference } from "@goodturn/rules/references";
import { literal, Op } from "sequelize";
import { whereNotBlocked } from "../../db/conditions.js";
import { findPage } from "../../db/paging.js";
import { isCurrentReference, TRACK_RECORD } from "../../db/queries/exchanges.js";
import { refuseIf } from "../../errors.js";
import { presentPublicReference } from "../../presenters/exchanges.js";
import { findVisibleMember } from "../members/cards.js";
import { findOwnEntries } from "./entries.js";
import { changeExchange, otherPartyId, tellOtherParty } from "./exchange.js";

/** Writes or rewrites the member's reference. The second of the pair brings both into view. */
export const writeReference = (context, member, responseId, words) =>
    changeExchange(context, member, responseId, async (scene, transaction) => {
        const { Reference } = context.db;
        const own = { responseId, authorId: member.id };
        const isRetry = await Reference.count({ where: { ...own, ...words }, transaction });
        if (isRetry) return;

        const [{ completedAt } = {}] = await findOwnEntries(context, member, responseId, transaction);
        const ownReference = await Reference.findOne({ where: own, transaction });
        refuseIf(whyNotWriteReference(scene.member, { completedAt, ownReference }, scene.now));
        if (ownReference) return ownReference.update(words, { transaction });

        const times = { createdAt: scene.now, shownAt: referencesCloseAt(completedAt) };
        await Reference.create(
            { ...own, ...words, ...times, subjectId: otherPartyId(scene) },
            { transaction },
        );
        const pair = { where: { responseId }, transaction };
        const areBothIn = (await Reference.count(pair)) === 2;
        if (areBothIn) await Reference.update({ shownAt: scene.now }, pair);
        await tellOtherParty(
            context,
            scene,
            { kind: areBothIn ? "references_shown" : "reference_left" },
            transaction,
        );
    });

export async function listReferences(context, viewer, subjectId, page) {
    const { db, clock } = context;
    await findVisibleMember(context, viewer, subjectId);
    const [subject, now] = [subjectId, clock.now()].map((value) => db.sequelize.escape(value));
    const isCurrent = literal(isCurrentReference('"Reference"', subject, now));
    const query = {
        where: { subjectId, [Op.and]: [isCurrent, whereNotBlocked(db, viewer, '"Reference".author_id')] },
        include: { association: "author", where: { status: "active" } },
    };
    return findPage(db.Reference, query, page, presentPublicReference);
}

export async function readTrackRecord(context, viewer, memberId) {
    await findVisibleMember(context, viewer, memberId);
    const [record] = await context.db.run(TRACK_RECORD, { memberId, now: context.clock.now() });
    return record;
}
