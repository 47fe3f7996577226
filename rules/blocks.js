import * as z from "zod";
import { id } from "./fields.js";
import { rateLimit } from "./rateLimits.js";
import { notAllowed } from "./refusals.js";
import { DAY } from "./time.js";

// Far more than anyone needs to feel safe. It only stops a script.
export const BLOCKS_A_DAY = rateLimit("blocks", 50, DAY, "You can block 50 members a day.");

export const blockSchema = z.object({ memberId: id });

export const whyNotBlock = (member, otherId) =>
    member.id === otherId ? notAllowed("You can't block yourself.") : null;
