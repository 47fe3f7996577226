import { whyNotValue } from "@goodturn/rules/exchanges";
import { invalid, refuseIf } from "../../errors.js";
import { amountsFor } from "../../presenters/exchanges.js";
import { findOwnEntries } from "./entries.js";
import { changeExchange, tellOtherParty } from "./exchange.js";
import { findProposalToConfirm, replaceProposal } from "./proposals.js";

function checkSides(values, entries) {
    for (const direction of ["given", "received"]) {
        const isNeeded = entries.some((entry) => entry.direction === direction);
        if (isNeeded === (values[direction] !== null)) continue;
        throw invalid({
            [direction]: isNeeded ? "Give a value." : `Nothing is ${direction} in this part of the ring.`,
        });
    }
}

export const proposeValuation = (context, member, responseId, values) =>
    changeExchange(context, member, responseId, async (scene, transaction) => {
        refuseIf(whyNotValue(scene));
        checkSides(values, await findOwnEntries(context, member, responseId, transaction));
        const valuation = await replaceProposal(context, context.db.Valuation, scene, values, transaction);
        if (valuation) await tellOtherParty(context, scene, { kind: "value_proposed" }, transaction);
    });

export const confirmValuation = (context, member, responseId, { proposalId }) =>
    changeExchange(context, member, responseId, async (scene, transaction) => {
        const { ExchangeEntry, Valuation } = context.db;
        refuseIf(whyNotValue(scene));
        const valuation = await findProposalToConfirm(Valuation, scene, proposalId, transaction);
        if (valuation.confirmedAt) return;

        await valuation.update({ confirmedAt: scene.now }, { transaction });
        for (const entry of await ExchangeEntry.findAll({ where: { responseId }, transaction })) {
            const amount = amountsFor(entry.memberId, valuation)[entry.direction];
            await entry.update({ amount, currency: valuation.currency }, { transaction });
        }
        await tellOtherParty(context, scene, { kind: "value_agreed" }, transaction);
    });
