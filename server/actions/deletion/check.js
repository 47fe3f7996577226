import { notFound } from "../../errors.js";
import { isSameHash, keyedHash } from "../hashes.js";

// Without it, anyone who knew a member's id could tell being blocked from their having left.
const signatureOf = (context, memberId) => keyedHash(context, "deletion-check", memberId);

/** Where a member's phone can learn, once its session has ended, that what it holds for them should go. */
export const deletionCheckPath = (context, memberId) =>
    `/deletion-checks/${memberId}/${signatureOf(context, memberId)}`;

export async function checkDeletion(context, { memberId, signature }) {
    if (!isSameHash(signature, signatureOf(context, memberId))) throw notFound("page");
    return { isRequested: (await context.db.DeletionRequest.count({ where: { memberId } })) > 0 };
}
