import { PAGE_SIZE } from "@goodturn/rules/fields";
import { Op } from "sequelize";
import { readSwap } from "../../trades/fit.js";
import { findOwnListedPosts } from "../posts/listed.js";

/** The member's open swaps that want what they have `received`. One that they posted afterwards wants more. */
export async function findMetSwaps(context, member, { what, completedAt }) {
    const filter = {
        wantKeys: { [Op.overlap]: readSwap({ offerText: what }).offerKeys },
        createdAt: { [Op.lte]: completedAt ?? context.clock.now() },
    };
    const { items } = await findOwnListedPosts(context, member, { limit: PAGE_SIZE.max }, filter);
    return items;
}
