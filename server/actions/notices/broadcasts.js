import { cellsAround } from "@goodturn/rules/geohash";
import { WIDEST_RADIUS_KM } from "@goodturn/rules/members";
import { FOOD_ALERTS_A_DAY, MAX_NEARBY_NOTICES_A_DAY, URGENT_ALERTS_A_DAY } from "@goodturn/rules/notices";
import { DAY, earlier } from "@goodturn/rules/time";
import { NEIGHBOURS_TO_TELL } from "../../db/queries/neighbourhood.js";
import { tryToSpend } from "../allowances.js";
import { isInFeeds } from "../posts/listed.js";
import { hurryJob } from "./hurryJob.js";
import { NOTICE_KINDS } from "./kinds/index.js";
import { recordNotices } from "./record.js";

/** The kinds that are mailed, with what a post becomes once its author has reached the limit. */
const RATIONED = {
    urgent_help: { limit: URGENT_ALERTS_A_DAY, otherwise: "nearby_help" },
    nearby_food: { limit: FOOD_ALERTS_A_DAY, otherwise: null },
};

function kindOf({ type, urgency, itemKind }) {
    if (type === "help") return urgency === "urgent" ? "urgent_help" : "nearby_help";
    return itemKind === "food" ? "nearby_food" : null;
}

/** Records that the neighbours must hear of a post, once. It is one row, however many they are. */
export async function broadcastPost(context, post, transaction) {
    const kind = kindOf(post);
    if (!kind) return;
    const broadcast = { postId: post.id, kind, isSpread: false, createdAt: context.clock.now() };
    await context.db.Broadcast.bulkCreate([broadcast], { ignoreDuplicates: true, transaction });
    hurryJob(context, "spread-broadcasts", transaction);
}

async function rationedKind(context, { kind, post }, transaction) {
    const ration = RATIONED[kind];
    const isAllowed = !ration || (await tryToSpend(context, ration.limit, post.authorId, transaction));
    return isAllowed ? kind : ration.otherwise;
}

/** Gives one notice of a post to each member that the `audience` statement finds. */
export async function tellNeighbours(context, news, { id, authorId, lat, lng, expiresAt }, transaction) {
    const { kind, audience = NEIGHBOURS_TO_TELL, maxNotices = MAX_NEARBY_NOTICES_A_DAY } = news;
    const values = {
        lat,
        lng,
        kind,
        authorId,
        cells: cellsAround({ lat, lng }, WIDEST_RADIUS_KM),
        toggle: NOTICE_KINDS[kind].toggle,
        since: earlier(context.clock.now(), DAY),
        maxNotices,
        postId: id,
    };
    const neighbours = await context.db.run(audience, values, transaction);
    const notice = { kind, actorId: authorId, postId: id, onceKey: id, expiresAt };
    const notices = neighbours.map((neighbour) => ({ ...notice, memberId: neighbour.id }));
    await recordNotices(context, notices, transaction);
}

/** Turns the newest waiting broadcast into a notice for each neighbour, and queues itself for the next. */
export const spreadBroadcast = (context) =>
    context.db.transaction(async (transaction) => {
        const { Broadcast } = context.db;
        const broadcast = await Broadcast.findOne({
            where: { isSpread: false },
            include: "post",
            order: [["createdAt", "DESC"]],
            lock: { level: transaction.LOCK.UPDATE, of: Broadcast },
            skipLocked: true,
            transaction,
        });
        if (!broadcast) return;

        if (isInFeeds(broadcast.post, context.clock.now())) {
            const kind = await rationedKind(context, broadcast, transaction);
            if (kind) await tellNeighbours(context, { kind }, broadcast.post, transaction);
        }
        await broadcast.update({ isSpread: true }, { transaction });
        hurryJob(context, "spread-broadcasts", transaction);
    });
