import { randomUUID } from "node:crypto";
import { wrongState } from "@goodturn/rules/refusals";
import { DAY, later } from "@goodturn/rules/time";
import { CLAIM_KEY } from "../db/queries/idempotencyKeys.js";
import { Refusal } from "../errors.js";
import { plainHash } from "./hashes.js";

// As long as a post lives, since a draft can wait on a phone for weeks with its key.
const KEY_LIFETIME = 60 * DAY;

const identityOf = ({ accountId, scope, key }) => ({ accountId, scope, key });

/** Takes the key for `recordId`, or returns the id that an earlier request with the same input made. */
async function claimKey({ db, clock }, attempt, recordId, transaction) {
    const inputHash = plainHash(JSON.stringify(attempt.input));
    const expiresAt = later(clock.now(), KEY_LIFETIME);
    const [claim] = await db.run(CLAIM_KEY, { ...attempt, inputHash, recordId, expiresAt }, transaction);
    if (claim.inputHash === inputHash) return claim.recordId;
    throw new Refusal({
        ...wrongState("An earlier version of this was already saved."),
        recordId: claim.recordId,
    });
}

/**
 * Runs `create(id, transaction)` unless this attempt repeats an earlier one, and returns the record's id.
 * `attempt` is `{accountId, scope, key, input}`, or null for a request with no Idempotency-Key.
 * `create` makes a record with that id, or returns the id of one that already serves.
 */
export const createOnce = (context, attempt, create) =>
    context.db.transaction(async (transaction) => {
        const newId = randomUUID();
        const claimedId = attempt ? await claimKey(context, attempt, newId, transaction) : newId;
        if (claimedId !== newId) return claimedId;

        const recordId = (await create(newId, transaction)) ?? newId;
        if (attempt && recordId !== newId) {
            await context.db.IdempotencyKey.update({ recordId }, { where: identityOf(attempt), transaction });
        }
        return recordId;
    });
