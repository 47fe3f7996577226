import { blockSchema, whyNotBlock } from "@goodturn/rules/blocks";
import { countsTowardsHiding, REPORTERS_TO_HIDE, reportSchema, whyNotReport } from "@goodturn/rules/reports";
import { leaving } from "@goodturn/rules/transitions";
import { randomUUID } from "node:crypto";
import { findPost, settle } from "./postRoutes";
import { found, parse, refuseIf } from "./refusals";
import { byId, pageOf } from "./views";

function blockView(db, { id, memberId, createdAt }) {
    const { displayName, businessName } = byId(db.members, memberId);
    return { id, memberId, displayName, businessName, createdAt };
}

const blocksBy = ({ db, member }) => db.blocks.filter(({ blockerId }) => blockerId === member.id);
const blockOf = (call, otherId) => blocksBy(call).find(({ memberId }) => memberId === otherId);

function storeBlocks(call, blocks, otherId) {
    call.db.blocks = blocks;
    call.member.blockedIds = blocksBy(call).map(({ memberId }) => memberId);
    call.push([call.member.id, otherId], { type: "member" });
}

function addBlock(call, memberId) {
    const { db, member, now } = call;
    const isOfPair = (id) => [member.id, memberId].includes(id);
    for (const response of db.responses.filter(
        (each) => isOfPair(each.postAuthorId) && isOfPair(each.responderId),
    )) {
        settle(call, byId(db.posts, response.postId), (deal) =>
            leaving(deal, response, member, "member_unavailable"),
        );
    }
    const block = { id: randomUUID(), blockerId: member.id, memberId, createdAt: now.toISOString() };
    storeBlocks(call, [block, ...db.blocks], memberId);
    return block;
}

function addReport(call, { targetType, targetId, reason, note }) {
    const { db, member, now } = call;
    const target =
        targetType === "post"
            ? findPost({ ...call, params: { id: targetId } })
            : found(byId(db.members, targetId));
    const filing = { id: randomUUID(), reporterId: member.id, state: "open", createdAt: now.toISOString() };
    db.reports.push({ ...filing, targetType, targetId, reason, note: note || null });

    const counted = db.reports.filter(
        (each) =>
            each.targetId === targetId &&
            countsTowardsHiding(byId(db.members, each.reporterId), target.authorId),
    );
    if (targetType === "post" && counted.length >= REPORTERS_TO_HIDE) target.isHidden = true;
    return db.reports.at(-1);
}

export const safetyRoutes = {
    "GET /blocks": (call) => pageOf(blocksBy(call), call.query, (block) => blockView(call.db, block)),

    "POST /blocks": (call) => {
        const { id } = found(byId(call.db.members, parse(blockSchema, call.body).memberId));
        refuseIf(whyNotBlock(call.member, id));
        return blockView(call.db, blockOf(call, id) ?? addBlock(call, id));
    },

    "DELETE /blocks/:memberId": (call) => {
        const { memberId } = call.params;
        storeBlocks(
            call,
            call.db.blocks.filter((block) => block !== blockOf(call, memberId)),
            memberId,
        );
    },

    "POST /reports": (call) => {
        const report = parse(reportSchema, call.body);
        refuseIf(whyNotReport(call.member, report));
        const isEarlier = ({ reporterId, targetId }) =>
            reporterId === call.member.id && targetId === report.targetId;
        return call.db.reports.find(isEarlier) ?? addReport(call, report);
    },
};
