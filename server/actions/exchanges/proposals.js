import { PROPOSALS_A_DAY, whyNotSecond } from "@goodturn/rules/proposals";
import { wrongState } from "@goodturn/rules/refusals";
import { refuseIf } from "../../errors.js";
import { spendAllowance } from "../allowances.js";
import { keyedHash } from "../hashes.js";

const REPLACED = wrongState("That proposal has changed. Take another look.");

/** Stores new terms under a new id. The same terms again change nothing and give null, so a retry is safe. */
export async function replaceProposal(context, Model, { member, response }, terms, transaction) {
    const where = { responseId: response.id };
    if (await Model.count({ where: { ...where, ...terms }, transaction })) return null;

    const subject = keyedHash(context, "proposer", `${member.id} ${response.id}`);
    await spendAllowance(context, PROPOSALS_A_DAY, subject, transaction);
    await Model.destroy({ where, transaction });
    return Model.create({ ...where, ...terms, proposerId: member.id }, { transaction });
}

export async function findProposalToConfirm(Model, { member, response }, proposalId, transaction) {
    const proposal = await Model.findOne({ where: { id: proposalId, responseId: response.id }, transaction });
    refuseIf(proposal ? whyNotSecond(member, proposal) : REPLACED);
    return proposal;
}
