import { BLOCKS_A_DAY, whyNotBlock } from "@goodturn/rules/blocks";
import { findPage } from "../../db/paging.js";
import { notFound, refuseIf } from "../../errors.js";
import { presentBlock } from "../../presenters/blocks.js";
import { hasLeft } from "../../presenters/members.js";
import { spendAllowance } from "../allowances.js";
import { createOnce } from "../createOnce.js";
import { endLiveResponses } from "../responses/endLiveResponses.js";
import { lapseRingsBetween } from "../rings/follow.js";
import { lockMembers } from "./lockMember.js";

/** Holds both rows, so that neither can respond to the other meanwhile. */
async function lockPair(context, member, otherId, transaction) {
    const pair = await lockMembers(context, [member.id, otherId], transaction);
    if (hasLeft(pair.find(({ id }) => id === otherId))) throw notFound("member");
}

/** Blocking someone again returns the first block. */
export async function blockMember(context, member, otherId, attempt) {
    const { db, clock, events } = context;
    refuseIf(whyNotBlock(member, otherId));

    const blockId = await createOnce(context, attempt, async (id, transaction) => {
        await lockPair(context, member, otherId, transaction);
        const pair = { blockerId: member.id, blockedId: otherId };
        const earlier = await db.Block.findOne({ where: pair, transaction });
        if (earlier) return earlier.id;

        await spendAllowance(context, BLOCKS_A_DAY, member.id, transaction);
        // First, because a deal leaves out the responses across a block.
        await endLiveResponses(context, member, { otherId }, transaction);
        await lapseRingsBetween(context, member.id, otherId, transaction);
        await db.Block.create({ ...pair, id, createdAt: clock.now() }, { transaction });
        events.send([member.id, otherId], { type: "member" }, transaction);
    });
    const block = await db.Block.findByPk(blockId, { include: "blocked" });
    if (!block) throw notFound("block");
    return presentBlock(block, block.blocked);
}

export async function unblockMember({ db, events }, member, otherId) {
    const removed = await db.Block.destroy({ where: { blockerId: member.id, blockedId: otherId } });
    if (removed > 0) events.send([member.id, otherId], { type: "member" });
}

export const listBlocks = ({ db }, member, page) =>
    findPage(db.Block, { where: { blockerId: member.id }, include: "blocked" }, page, (block) =>
        presentBlock(block, block.blocked),
    );
