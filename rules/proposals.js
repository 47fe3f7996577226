import * as z from "zod";
import { choice, id } from "./fields.js";
import { rateLimit } from "./rateLimits.js";
import { notAllowed } from "./refusals.js";
import { DAY } from "./time.js";

// A handover and a valuation are both proposed by one party to a response, and confirmed by the other.

export const PROPOSALS_A_DAY = rateLimit(
    "proposals",
    10,
    DAY,
    "You can make 10 proposals a day in one chat.",
);

/** It names the proposal that the member saw, which may have been replaced since. */
export const confirmationSchema = z.object({
    action: choice(["confirm"], "Choose confirm."),
    proposalId: id,
});

export const awaitsAnswerFrom = (member, proposal) =>
    Boolean(proposal) && !proposal.confirmedAt && proposal.proposerId !== member.id;

export const whyNotSecond = (member, proposal) =>
    member.id === proposal.proposerId ? notAllowed("The other member has to confirm your proposal.") : null;
