import { DAY, earlier } from "@goodturn/rules/time";
import { recordNotices } from "./record.js";

const LONGEST_CATCH_UP = 7 * DAY;

/**
 * For notices that the passing of time causes. `find({from, until}, transaction)` returns those that fell due
 * after the sweep of this name last ran, so no row is read twice and none is missed while the server is down.
 */
export const sweepForNotices = (context, { name, until }, find) =>
    context.db.transaction(async (transaction) => {
        const { Sweep } = context.db;
        const earliest = earlier(until, LONGEST_CATCH_UP);
        await Sweep.bulkCreate([{ name, sweptUntil: earliest }], { ignoreDuplicates: true, transaction });
        const sweep = await Sweep.findByPk(name, { lock: true, transaction });

        const from = new Date(Math.max(sweep.sweptUntil, earliest));
        await recordNotices(context, await find({ from, until }, transaction), transaction);
        await sweep.update({ sweptUntil: until }, { transaction });
    });
